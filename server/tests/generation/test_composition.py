import pytest

from tripoint.generation.composition import ComposedText, compose_text
from tripoint.generation.generator import GenerationError, GenerationRequest
from tripoint.generation.origin import TextOrigin

REQUEST = GenerationRequest(
    name="summary",
    instructions="Summarise the news from Europe in at most 120 words.",
    field_descriptions={"text": "The summary."},
    facts=[
        "Minister Arden said the port “will reopen soon” after a 3-day closure.",
        "About 1,200 trucks are waiting at the border in Odesa, up 4.5%.",
    ],
)
COMPILED = ComposedText({"text": "Compiled."}, TextOrigin.COMPILED)


class StubGenerator:
    def __init__(self, fields=None):
        self.fields = fields

    async def generate_fields(self, request):
        if self.fields is None:
            raise GenerationError("the server is unavailable")
        return self.fields


async def compose_from_output(text):
    return await compose_text(StubGenerator({"text": text}), REQUEST, COMPILED.fields)


@pytest.mark.parametrize(
    "text",
    [
        "Minister Arden expects the port to reopen [1].",
        'The port "will reopen soon," Arden said. [1]',
        "Arden's port was shut for three days [1], and 1200 trucks aren't moving [2].",
        "- **The port** was closed [1].\n\n- The queue in Europe grew 4.5% [1][2].",
    ],
)
async def test_supported_output_is_labelled_as_the_models(text):
    assert await compose_from_output(text) == ComposedText({"text": text}, TextOrigin.MODEL)


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Minister Bell expects the port to reopen [1].", id="changed name"),
        pytest.param("Bell expects the port to reopen [1].", id="name that opens a sentence"),
        pytest.param("The port of Varna will reopen [1].", id="added place"),
        pytest.param("The closure cost 40 jobs [1].", id="added number"),
        pytest.param("The closure lasted five days [1].", id="number in words"),
        pytest.param("The closure affected thousands [1].", id="magnitude"),
        pytest.param("About 200 trucks are waiting [2].", id="part of a number"),
        pytest.param("About 120 trucks are waiting [2].", id="number from the instructions"),
        pytest.param("About 3 trucks are waiting [2].", id="number from an uncited fact"),
        pytest.param("Arden called it “a disaster” [1].", id="added quotation"),
        pytest.param("Arden called it 'a disaster' [1].", id="single quotes"),
        pytest.param('Arden called it "a disaster [1]."', id="citation inside a quotation"),
        pytest.param("The port will reopen [3].", id="unknown citation"),
        pytest.param("The port will reopen [0].", id="citation zero"),
        pytest.param("The port will reopen.", id="no citation"),
        pytest.param("The port will reopen [1]. The war is over.", id="uncited last sentence"),
        pytest.param("The [port](//example.com) will reopen [1].", id="link"),
        pytest.param("The <b>port</b> will reopen [1].", id="HTML"),
        pytest.param("The port\x00 will reopen [1].", id="NUL"),
        pytest.param("[1]", id="only a citation"),
        pytest.param(" ", id="empty"),
    ],
)
async def test_unsupported_output_is_replaced_by_the_compiled_text(text):
    assert await compose_from_output(text) == COMPILED


async def test_a_citation_list_is_split_into_single_citations():
    composed = await compose_from_output("The port and the border are affected [1, 2].")

    assert composed.fields["text"] == "The port and the border are affected [1][2]."


@pytest.mark.parametrize(
    "generator",
    [None, StubGenerator(), StubGenerator({"other": "The port [1]."})],
    ids=["absent", "failing", "missing field"],
)
async def test_without_usable_output_the_compiled_text_is_used(generator):
    assert await compose_text(generator, REQUEST, COMPILED.fields) == COMPILED
