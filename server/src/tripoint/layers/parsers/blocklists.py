"""Malicious networks from Spamhaus ASN-DROP, and botnet servers from Feodo Tracker."""

import json
from datetime import datetime, timedelta

from tripoint.geography.countries import get_country
from tripoint.ingestion.parsing import ParseError, ParseResult, parse_records
from tripoint.layers.parsers.documents import JsonObject, parse_array
from tripoint.layers.records import LayerRecord
from tripoint.layers.values import Text

BOTNET_SERVER_LIFETIME = timedelta(days=30)
"""Counted from `last_online`, since `status` stays `online` on abandoned entries."""


class BlocklistEntry(LayerRecord):
    id: Text
    country_code: str
    malware_family: Text | None = None


def parse_networks(body: bytes) -> ParseResult[BlocklistEntry]:
    *lines, last_line = filter(bytes.strip, body.splitlines())
    metadata = json.loads(last_line)
    if metadata.get("type") != "metadata":
        raise ParseError("the list is truncated: its last line is not the metadata")
    return parse_records(lines, lambda line: parse_network(json.loads(line), metadata["timestamp"]))


def parse_network(network: JsonObject, listed_at: int) -> BlocklistEntry | None:
    network_id = f"AS{network['asn']}"
    country = get_country(network.get("cc") or "")
    if country is None:
        return None
    return BlocklistEntry(id=network_id, country_code=country.code, updated_at=listed_at)


def parse_botnet_servers(body: bytes) -> ParseResult[BlocklistEntry]:
    return parse_array(json.loads(body), parse_botnet_server)


def parse_botnet_server(server: JsonObject) -> BlocklistEntry | None:
    last_online = datetime.fromisoformat(server["last_online"] or server["first_seen"])
    country = get_country(server.get("country") or "")
    if country is None:
        return None
    return BlocklistEntry(
        id=f"{server['ip_address']}:{server['port']}",
        country_code=country.code,
        malware_family=server.get("malware"),
        updated_at=last_online,
        ends_at=last_online + BOTNET_SERVER_LIFETIME,
    )
