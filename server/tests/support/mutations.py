"""Mutates upstream documents, for the property tests of parsers."""

import math
import re

from hypothesis import strategies as st

TOKEN_PATTERN = re.compile(rb'("[^"]*"|[\w.+-]+)')
REPLACEMENTS = [
    *(b"", b"null", b"true", b"[]", b"{}", b"[[]]", b'""', b'" "', b'"text"', b"\x00", b"\xff"),
    *(b"0", b"-1", b"180", b"-180", b"90", b"1e308", b"1e999", b"NaN", b"9" * 400, b'"nan"'),
    *(rb'"\u0000"', rb'"\ud800"', b'"0001-01-01T00:00:00+14:00"', b'"9999-12-31"', b"[" * 2000),
    b'"%s"' % (b"x" * 5000),
]


@st.composite
def mutate_body(draw, body):
    """Replace up to three tokens of `body`, and sometimes truncate it."""
    parts = TOKEN_PATTERN.split(body)
    token_indexes = st.sampled_from(range(1, len(parts), 2))
    for index in draw(st.lists(token_indexes, min_size=1, max_size=3)):
        parts[index] = draw(st.sampled_from(REPLACEMENTS))
    is_truncated = draw(st.integers(0, 9)) == 9
    return b"".join(parts[: draw(token_indexes)] if is_truncated else parts)


def is_storable(value):
    match value:
        case dict():
            return all(map(is_storable, value.values()))
        case list() | tuple():
            return all(map(is_storable, value))
        case str():
            return not re.search(r"[\x00\ud800-\udfff]", value)
        case float():
            return math.isfinite(value)
    return True
