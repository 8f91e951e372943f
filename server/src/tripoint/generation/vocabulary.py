"""English words that validation must tell apart from names."""

SENTENCE_OPENERS_TEXT = """
    a about according accounts across additional after again against all along already also although
    amid among an and another any around as at attention authorities because before between beyond
    both but by conditions coverage crews currently despite details dispatch dispatchers during each
    earlier either elsewhere emergency even every expect few figures finally firefighters follow
    following for from further he her here his how however if in initial initially instead it its
    last later look many meanwhile monitor more most much near nearby nearly neither new next no
    none nor not nothing now of officers officials on once one only or other others outlets over
    overall police reporting reports responders responding separately several she since so some
    sources still such that the their then there these they this those though through to together
    traffic under units unless unlike until watch what when where whereas whether which while who
    why with within without yet
"""
SENTENCE_OPENERS = frozenset(SENTENCE_OPENERS_TEXT.split())
"""Any other capitalised word at the start of a sentence could be a name."""

SMALL_NUMBERS_TEXT = """
    two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
    seventeen eighteen nineteen
"""
TENS_TEXT = "twenty thirty forty fifty sixty seventy eighty ninety"
MAGNITUDES = ("dozen", "hundred", "thousand", "million", "billion", "trillion")

NUMBER_WORDS = {
    **{word: str(value) for value, word in enumerate(SMALL_NUMBERS_TEXT.split(), start=2)},
    **{word: str(value * 10) for value, word in enumerate(TENS_TEXT.split(), start=2)},
    **{word: word for word in MAGNITUDES},
    **{f"{word}s": word for word in MAGNITUDES},
}
"""The canonical form of each number word. "One" is absent, since it is usually a pronoun."""
