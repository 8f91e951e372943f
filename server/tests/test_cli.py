import json

import pytest
from alembic import command
from typer.testing import CliRunner

from dev.databases import create_alembic_config, open_temporary_database
from tripoint.cli import cli
from tripoint.worker import JOBS_BY_NAME

FEED = """<rss version="2.0"><channel><item>
<title>Port reopens</title><link>https://harbor.example/port</link>
</item></channel></rss>"""

JOBS_WITH_UPSTREAM_REQUESTS = {"poll-sources", "check-channels"}


@pytest.fixture
def environment(database_url, tmp_path):
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "s" * 32,
        "OPERATOR_KEY": "o" * 32,
        "CONTACT_EMAIL": "operator@example.com",
        "MAIL_SENDER": "tripoint@example.com",
        "SMTP_HOST": "127.0.0.1",
        "MEDIA_DIRECTORY": str(tmp_path),
    }


def invoke_cli(*arguments, environment=None):
    return CliRunner().invoke(cli, [str(argument) for argument in arguments], env=environment)


def test_missing_secret_stops_the_server(environment):
    result = invoke_cli("serve-api", environment=environment | {"SECRET_KEY": None})

    assert result.exit_code == 1
    assert result.stderr == "error: invalid settings: SECRET_KEY: Field required\n"


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"OPERATOR_KEY": "s" * 32}, "OPERATOR_KEY must differ from SECRET_KEY"),
        ({"DATABASE_URL": "postgresql+psycopg:///tripoint"}, "DATABASE_URL: URL scheme"),
        ({"GOOGLE_PLAY_KEY_FILE": __file__}, "invalid key or certificate file"),
        ({"APNS_KEY_FILE": __file__, "APNS_KEY_ID": "a", "APNS_TEAM_ID": "b"}, "invalid key"),
    ],
)
def test_invalid_setting_gives_one_line(environment, overrides, expected):
    result = invoke_cli("list-sources", environment=environment | overrides)

    [line] = result.stderr.splitlines()
    assert expected in line


def test_unusable_media_directory_stops_the_server(environment):
    environment["MEDIA_DIRECTORY"] = f"{__file__}/media"

    result = invoke_cli("serve-api", environment=environment)

    assert "is not writable" in result.stderr


def test_database_without_tables_names_the_migration_command(environment):
    with open_temporary_database("empty") as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        result = invoke_cli(
            "list-sources", environment=environment | {"DATABASE_URL": database_url}
        )

    assert "alembic upgrade head" in result.stderr


def test_parse_source_needs_no_settings(tmp_path):
    feed_file = tmp_path / "feed.xml"
    feed_file.write_text(FEED)

    result = invoke_cli("parse-source", "news-feeds", feed_file)

    assert json.loads(result.stdout)["title"] == "Port reopens"


def test_unknown_source_is_named():
    result = invoke_cli("parse-source", "usgs", __file__)

    assert "unknown source 'usgs'" in result.stderr


def test_file_in_the_wrong_format_gives_one_line():
    result = invoke_cli("parse-source", "usgs-earthquakes", __file__)

    assert (result.exit_code, len(result.stderr.splitlines())) == (1, 1)


def test_list_sources_shows_a_source_before_its_first_poll(environment):
    result = invoke_cli("list-sources", environment=environment)

    assert "usgs-earthquakes\tpending" in result.stdout


def test_disabled_source_is_not_listed(environment):
    environment["DISABLED_SOURCES"] = "chp, usgs-earthquakes"

    result = invoke_cli("list-sources", environment=environment)

    assert result.exit_code == 0
    assert "usgs-earthquakes" not in result.stdout


def test_misspelt_disabled_source_stops_the_command(environment):
    result = invoke_cli("list-sources", environment=environment | {"DISABLED_SOURCES": "usgs"})

    assert "unknown source ids: usgs" in result.stderr


@pytest.mark.parametrize("name", sorted(JOBS_BY_NAME.keys() - JOBS_WITH_UPSTREAM_REQUESTS))
def test_job_runs_on_an_empty_database(environment, name):
    result = invoke_cli("run-job", name, environment=environment)

    assert result.exit_code == 0
