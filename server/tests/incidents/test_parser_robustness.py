import re
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic_core import to_json

from tests.support import dispatch_feeds as feeds
from tests.support.media import build_audio, build_image
from tripoint.errors import ApiError
from tripoint.incidents.feeds.chp import parse_logs
from tripoint.incidents.media.audio import inspect_audio
from tripoint.incidents.media.images import encode_photo
from tripoint.ingestion.catalogue import FILE_PARSERS
from tripoint.ingestion.parsing import ParseError

CHP_LOG = feeds.build_chp_log(unit_entries=[("3:51AM", "Unit At Scene")])
DOCUMENTS = [
    ("seattle-fire", feeds.encode_rows(feeds.build_seattle_call())),
    ("seattle-fire", feeds.build_units_page(feeds.build_page_row())),
    ("austin-fire", feeds.encode_rows(feeds.build_austin_call(traffic_report_status="ARCHIVED"))),
    ("chp", feeds.build_chp_document(CHP_LOG)),
    ("caltrans-cctv", feeds.build_caltrans_document()),
    ("austin-cameras", feeds.encode_rows(feeds.build_austin_camera("http://127.0.0.1/1.jpg"))),
]
VALUES = [b"null", b"[]", b"{}", b'""', b"1e999", b'"NaN"', b'"\\u0000"', b'"\\ud800"', b"9" * 400]
FRAGMENTS = st.sampled_from([*VALUES, b"&#0;", b"[" * 5000]) | st.binary(max_size=8)

seeded = settings(derandomize=True, deadline=None, database=None, max_examples=200)


@st.composite
def mutate_bytes(draw, content):
    """Replace a quoted string, a short range or the whole tail, up to three times."""
    for _ in range(draw(st.integers(1, 3))):
        index = draw(st.integers(0, len(content)))
        spans = [(index, index + draw(st.integers(0, 8))), (index, len(content))]
        spans += [match.span() for match in re.finditer(rb'"[\w ./:-]*"', content)]
        start, end = draw(st.sampled_from(spans))
        content = content[:start] + draw(FRAGMENTS) + content[end:]
    return content


@pytest.mark.parametrize(("source_id", "document"), DOCUMENTS, ids=[item[0] for item in DOCUMENTS])
@seeded
@given(data=st.data())
def test_a_mutated_document_gives_storable_records_or_a_value_error(source_id, document, data):
    records = []
    with suppress(ValueError):
        records = FILE_PARSERS[source_id](data.draw(mutate_bytes(document))).records

    assert b"\x00" not in b"".join(
        str(value).encode() for record in records for value in record.model_dump().values()
    )
    assert b":NaN" not in to_json(records)


@pytest.mark.parametrize("encoding", [("wav", "pcm_s16le"), ("mp3", "mp3"), ("mp4", "aac")])
@seeded
@given(data=st.data())
def test_mutated_audio_has_a_duration_or_raises_an_api_error(encoding, data):
    with suppress(ApiError):
        assert inspect_audio(data.draw(mutate_bytes(build_audio(1, *encoding)))).duration_ms > 0


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@seeded
@given(data=st.data())
@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_a_mutated_image_is_encoded_or_raises_an_api_error(image_format, data):
    with suppress(ApiError):
        assert encode_photo(data.draw(mutate_bytes(build_image((16, 16), image_format)))).width > 0


def test_nested_xml_entities_are_refused():
    entities = "".join(f'<!ENTITY e{level} "{f"&e{level - 1};" * 10}">' for level in range(1, 10))
    doctype = f'<!DOCTYPE State [<!ENTITY e0 "text">{entities}]>'.encode()
    document = feeds.build_chp_document(CHP_LOG, feeds.build_chp_log("C2", Location="&e9;"))

    with pytest.raises(ParseError):
        parse_logs(doctype + document)


def test_an_external_xml_entity_is_refused(tmp_path):
    file = tmp_path / "entity.txt"
    file.write_text("Oak St")
    doctype = f'<!DOCTYPE State [<!ENTITY file SYSTEM "{file.as_uri()}">]>'.encode()

    with pytest.raises(ParseError, match="DOCTYPE"):
        parse_logs(doctype + feeds.build_chp_document(feeds.build_chp_log(Location="&file;")))
