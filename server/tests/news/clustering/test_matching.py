from datetime import timedelta

import pytest

from tests.support.articles import build_test_article, build_test_articles, cluster_articles


@pytest.mark.parametrize(
    "titles",
    [
        ("Ferry sinking kills 30 off Lombok", "Ferry sinking kills 38 off Lombok"),
        ("Turkey raises minimum wage", "Türkiye raises its minimum wage"),
        ("Earthquake struck Japan", "Japanese coast hit by quake"),
        ("Novex fined $2.5bn", "Novex fined $2.5 billion"),
        ("E.U. fines chipmaker", "Chipmaker fined by EU"),
        ("European Union fines chipmaker", "EU fines chipmaker"),
        ("Court recognises labour union", "Court recognizes labor union"),
        ("Strong earthquake hits Japan", "Strong earthquake hits Japan, no tsunami expected"),
        ("Inspectors agree monitoring schedule", "Negotiators agree monitoring schedule"),
        ("Russia strikes Ukraine power grid", "Ukraine power grid struck by Russia"),
        ("Rebels reject ceasefire proposal", "Rebels do not accept ceasefire proposal"),
        ("Rebels reject ceasefire proposal", "Rebels turn down ceasefire proposal"),
        ("Indonesia lifts ban on palm oil exports", "Indonesian palm oil export ban lifted"),
        ("Airline may ground older jets", "Airline threatens to ground older jets"),
        ("Airline cuts winter routes", "Airline trims winter routes as fuel costs rise"),
    ],
    ids=lambda titles: titles[1],
)
def test_rewordings_form_one_story(titles):
    assert len(cluster_articles(build_test_articles(titles))) == 1


@pytest.mark.parametrize(
    "titles",
    [
        ("Strong earthquake hits northern Japan", "Strong earthquake hits northern Chile"),
        ("Gas explosion destroys homes in Lyon", "Gas explosion destroys homes in Marseille"),
        ("US sanctions Iranian oil network", "US sanctions Russian oil network"),
        ("Apple reports record quarterly profit", "Amazon reports record quarterly profit"),
        ("Toyota recalls cars over brake fault", "Brake fault prompts car recall at Nissan"),
        ("Regulator fines Novex over Arden merger", "Regulator fines Zentra over Arden merger"),
        ("Ferry sinking kills 30 off Lombok", "Ferry sinking kills 30 off Sumbawa"),
        ("Nice tram crash injures twelve", "Lyon tram crash injures twelve"),
        ("Chemical leak forces evacuation in Ohio", "Chemical leak forces evacuation in Atlanta"),
        ("Gunman kills 3 at Texas shopping mall", "Gunman kills 7 at Denver shopping mall"),
        ("Visa suffers global payments outage", "Mastercard suffers global payments outage"),
        ("Deutsche Bank offices raided", "Danske Bank offices raided"),
    ],
    ids=lambda titles: titles[1],
)
def test_one_template_with_another_location_or_name_forms_two_stories(titles):
    assert len(cluster_articles(build_test_articles(titles))) == 2


@pytest.mark.parametrize(
    "titles",
    [
        ("Rebels accept ceasefire proposal", "Rebels reject ceasefire proposal"),
        ("Central bank raises interest rates", "Central bank cuts interest rates"),
        ("Minister will resign over budget", "Minister won’t resign over budget"),
        ("Army shelled border village", "Army denies it shelled border village"),
        ("Government calls early election", "Government rules out early election"),
        ("Russia strikes Ukraine power plant", "Ukraine strikes Russia power plant"),
        ("Germany expels two Russian diplomats", "Russia expels two German diplomats"),
        ("DOCKERS ACCEPT PENSION OFFER", "DOCKERS TURN DOWN PENSION OFFER"),
        ("Chile attends regional trade summit", "Chile boycotts regional trade summit"),
        ("Malaysia bans poultry exports", "Malaysia lifts ban on poultry exports"),
        ("Hungary signs gas supply deal", "Hungary may sign gas supply deal"),
        ("Parliament votes to ban petrol cars", "Parliament could ban petrol cars"),
        ("Six hostages freed in Mali army raid", "Six hostages killed in Mali army raid"),
        ("Bank raises interest rates as wages fall", "Bank lowers interest rates as wages rise"),
    ],
    ids=lambda titles: titles[1],
)
def test_contradicting_headlines_form_two_stories(titles):
    assert len(cluster_articles(build_test_articles(titles))) == 2


def test_one_template_with_another_subject_forms_two_stories():
    titles = ["Uganda declares measles outbreak", "Uganda declares cholera outbreak"]

    assert len(cluster_articles(build_test_articles(titles))) == 2


def test_headlines_that_share_only_a_long_name_form_two_stories():
    titles = ["European Central Bank fines lender", "European Central Bank unveils banknotes"]

    assert len(cluster_articles(build_test_articles(titles))) == 2


def test_neutral_headline_does_not_bridge_a_contradiction():
    titles = [f"Rebels {verb} ceasefire proposal" for verb in ("accept", "reject", "discuss")]

    assert len(cluster_articles(build_test_articles(titles))) == 2


@pytest.mark.parametrize(
    "title",
    [
        "Daily horoscope: love, money and career",
        "Dollar exchange rate against the euro",
        "Gold price today: city rates",
        "Petrol and diesel prices for January 8, 2027",
        "Silver price in Mumbai, 12 March",
        "Tuesday’s weather: sunny spells and showers",
    ],
)
def test_routine_items_never_cluster(title):
    assert len(cluster_articles(build_test_articles([title] * 3))) == 3


def test_exchange_rate_policy_is_not_a_routine_item():
    articles = build_test_articles(["Argentina scraps exchange rate controls"] * 3)

    assert len(cluster_articles(articles)) == 1


def test_headlines_more_than_24_hours_apart_form_two_stories():
    assert len(cluster_articles([build_test_article(age_hours=25), build_test_article()])) == 2


def test_long_topic_does_not_chain_into_one_story():
    articles = [build_test_article(age_hours=hours) for hours in range(13 * 24, 0, -4)]

    durations = [cluster.last_seen - cluster.first_seen for cluster in cluster_articles(articles)]

    assert max(durations) <= timedelta(hours=48)


@pytest.mark.parametrize(
    ("language", "template", "verbs"),
    [
        ("fr", "Les rebelles {} la proposition de trêve", ["acceptent", "rejettent"]),
        ("es", "Los rebeldes {} la propuesta de tregua", ["aceptan", "rechazan"]),
        ("de", "Rebellen {} den Vorschlag zur Waffenruhe", ["akzeptieren", "blockieren"]),
        ("pt", "Rebeldes {} a proposta de trégua", ["aceitam", "rejeitam"]),
    ],
)
def test_other_languages_separate_a_contradiction(language, template, verbs):
    articles = build_test_articles([template.format(verb) for verb in verbs] * 2)

    assert [len(cluster.articles) for cluster in cluster_articles(articles, language)] == [2, 2]
