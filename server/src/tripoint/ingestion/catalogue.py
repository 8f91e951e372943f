"""Every source of every subject, with the operator's settings applied."""

from collections.abc import Callable
from dataclasses import replace
from typing import Any

from tripoint.channels import catalogue as channel_catalogue
from tripoint.context import Context
from tripoint.incidents import sources as incident_sources
from tripoint.ingestion.parsing import ParseResult
from tripoint.ingestion.source import Source
from tripoint.layers import sources as layer_sources
from tripoint.news import sources as news_sources
from tripoint.settings import Settings
from tripoint.signals import sources as signal_sources

IMPORTABLE_SOURCES: dict[str, Source[Any]] = {
    source.id: source
    for source in [*layer_sources.SOURCES, *incident_sources.SOURCES, *signal_sources.SOURCES]
}

FILE_PARSERS: dict[str, Callable[[bytes], ParseResult[Any]]] = {
    **{source.id: source.parse_body for source in IMPORTABLE_SOURCES.values()},
    **news_sources.FILE_PARSERS,
    **channel_catalogue.FILE_PARSERS,
}


def list_all_sources(settings: Settings) -> list[Source[Any]]:
    return [*IMPORTABLE_SOURCES.values(), *news_sources.build_sources(settings)]


def find_unknown_source_ids(settings: Settings) -> set[str]:
    known_ids = {source.id for source in list_all_sources(settings)}
    return {*settings.disabled_sources, *settings.source_urls} - known_ids


def build_enabled_sources(context: Context) -> list[Source[Any]]:
    settings = context.settings
    return [
        replace(source, url=str(url)) if (url := settings.source_urls.get(source.id)) else source
        for source in list_all_sources(settings)
        if source.id not in settings.disabled_sources
    ]


def get_enabled_sources(context: Context) -> list[Source[Any]]:
    return context.get_singleton(build_enabled_sources)
