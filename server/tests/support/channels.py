"""Builds channel catalogues and HLS playlists."""

DEFAULT_ROW = {
    "name": "Northline 24",
    "region_id": "europe",
    "country": "DE",
    "language": "en",
    "kind": "news",
    "stream_url": "https://northline.example/live.m3u8",
    "timezone": "",
}


def build_catalogue(*row_overrides):
    rows = [DEFAULT_ROW, *((DEFAULT_ROW | overrides).values() for overrides in row_overrides)]
    return "".join("\t".join(row) + "\n" for row in rows).encode()


def build_media_playlist(sequence=1, *, tag="", query=""):
    return (
        f"#EXTM3U\n#EXT-X-TARGETDURATION:4\n#EXT-X-MEDIA-SEQUENCE:{sequence}\n"
        f"#EXTINF:4.0,\n{sequence}.ts{query}\n{tag}\n"
    ).encode()


def build_master_playlist(*variant_uris):
    variants = "".join(f"#EXT-X-STREAM-INF:BANDWIDTH=300000\n{uri}\n" for uri in variant_uris)
    return f"#EXTM3U\n{variants}".encode()
