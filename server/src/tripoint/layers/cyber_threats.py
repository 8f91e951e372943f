"""Counts blocklist entries by hosting country."""

from collections.abc import Iterator, Sequence

from tripoint.geography.countries import Country, get_country
from tripoint.geography.geometry import build_point
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.details import CyberThreatDetails
from tripoint.layers.parsers.blocklists import BlocklistEntry
from tripoint.layers.records import FeatureRecord, group_items
from tripoint.layers.severity import SeverityScale

ENTRY_COUNT_SCALE = SeverityScale(medium=5, high=25, critical=75)


def count_networks(entries: Sequence[BlocklistEntry]) -> list[FeatureRecord]:
    return [
        build_threat(country, group, CyberThreatDetails(malicious_network_count=len(group)))
        for country, group in group_by_country(entries)
    ]


def count_botnet_servers(entries: Sequence[BlocklistEntry]) -> list[FeatureRecord]:
    threats = []
    for country, group in group_by_country(entries):
        families = sorted({entry.malware_family for entry in group if entry.malware_family})
        details = CyberThreatDetails(botnet_server_count=len(group), malware_families=families)
        threats.append(build_threat(country, group, details))
    return threats


def group_by_country(
    entries: Sequence[BlocklistEntry],
) -> Iterator[tuple[Country, list[BlocklistEntry]]]:
    distinct_entries = {entry.id: entry for entry in entries}.values()
    for code, group in group_items(distinct_entries, lambda entry: entry.country_code).items():
        if country := get_country(code):
            yield country, group


def build_threat(
    country: Country, entries: Sequence[BlocklistEntry], details: CyberThreatDetails
) -> FeatureRecord:
    return FeatureRecord(
        id=build_feature_id(LayerId.CYBER_THREATS, country.code),
        layer_id=LayerId.CYBER_THREATS,
        title=f"Malicious hosting · {country.name}",
        severity=ENTRY_COUNT_SCALE.get_severity(len(entries)),
        geometry=build_point(country.longitude, country.latitude),
        country_codes=[country.code],
        updated_at=max((entry.updated_at for entry in entries if entry.updated_at), default=None),
        ends_at=max((entry.ends_at for entry in entries if entry.ends_at), default=None),
        details=details,
    )
