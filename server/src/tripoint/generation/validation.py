"""Rejects model output that states anything its facts do not."""

import re
import unicodedata
from collections.abc import Mapping, Sequence

from tripoint.generation.citations import Claim, remove_citations, split_claims
from tripoint.generation.generator import GenerationError, GenerationRequest
from tripoint.generation.vocabulary import NUMBER_WORDS, SENTENCE_OPENERS

MAX_FIELD_LENGTH = 4000

WORD = re.compile(r"[^\W\d_]+")
NUMBER = re.compile(r"\d+(?:,\d{3})*(?:[.:]\d+)?")
QUOTATION = re.compile(r"""["“«„]([^"“”«»]+)["”»“]|(?<!\w)['‘](\w.*?)['’](?!\w)""")
SENTENCE_BOUNDARY = re.compile(r"""[.!?:]["”’'*)]*\s+|\n""")
MARKUP_OR_CONTROL = re.compile(r"://|www\.|\][(:]|<[A-Za-z/!]|[\x00-\x08\ud800-\udfff]")


def validate_fields(fields: Mapping[str, str], request: GenerationRequest) -> None:
    """Raise GenerationError unless every field is supported by the facts that it cites."""
    prompt_texts = [request.instructions, *request.field_descriptions.values(), *request.facts]
    known_words = extract_words(" ".join(prompt_texts))
    for name, text in fields.items():
        if not 0 < len(text) <= MAX_FIELD_LENGTH:
            raise GenerationError(
                f"field {name!r} has length {len(text)}; expected 1 to {MAX_FIELD_LENGTH}"
            )
        if not WORD.search(text):
            raise GenerationError(f"field {name!r} contains no words")
        if match := MARKUP_OR_CONTROL.search(text):
            raise GenerationError(f"field {name!r} contains the forbidden sequence {match[0]!a}")
        validate_names(remove_citations(text), known_words)
        for line in text.splitlines():
            # A quotation that contains a citation is in no single claim.
            validate_quotations(remove_citations(line), "\n".join(request.facts))
            for claim in split_claims(line):
                validate_claim(claim, request.facts)


def validate_claim(claim: Claim, facts: Sequence[str]) -> None:
    if not claim.fact_numbers:
        raise GenerationError(f"claim {claim.text!r:.80} has no citation")
    for number in claim.fact_numbers:
        if not 1 <= number <= len(facts):
            raise GenerationError(f"citation [{number}] is outside the range 1 to {len(facts)}")
    cited_text = "\n".join(facts[number - 1] for number in claim.fact_numbers)
    if unknown_numbers := extract_numbers(claim.text) - extract_numbers(cited_text):
        raise GenerationError(f"numbers {sorted(unknown_numbers)} are not in the cited facts")
    validate_quotations(claim.text, cited_text)


def validate_quotations(text: str, source_text: str) -> None:
    for match in QUOTATION.finditer(text):
        if normalize_phrase(match[1] or match[2]) not in normalize_phrase(source_text):
            raise GenerationError(f"quotation {match[0]!r:.80} is not in the cited facts")


def validate_names(text: str, known_words: set[str]) -> None:
    for sentence in SENTENCE_BOUNDARY.split(unicodedata.normalize("NFKC", text)):
        for index, word in enumerate(WORD.findall(sentence)):
            key = word.casefold()
            is_opener = index == 0 and (key in SENTENCE_OPENERS or key in NUMBER_WORDS)
            if not word.islower() and not is_opener and key not in known_words:
                raise GenerationError(f"name {word!r} is not in the facts")


def extract_words(text: str) -> set[str]:
    return {word.casefold() for word in WORD.findall(unicodedata.normalize("NFKC", text))}


def extract_numbers(text: str) -> set[str]:
    numerals = {numeral.replace(",", "") for numeral in NUMBER.findall(text)}
    return numerals | {NUMBER_WORDS[word] for word in extract_words(text) if word in NUMBER_WORDS}


def normalize_phrase(text: str) -> str:
    """Return the tokens of `text` between spaces, so that a substring test matches whole words."""
    tokens = re.findall(r"\w+", unicodedata.normalize("NFKC", text).casefold())
    return f" {' '.join(tokens)} "
