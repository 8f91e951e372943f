"""The public traffic camera lists of Caltrans and Austin."""

import re
from typing import Annotated, Any

from pydantic import BaseModel, HttpUrl, UrlConstraints

from tripoint.incidents.addresses import format_address
from tripoint.incidents.feeds.records import RequiredText, UsLatitude, UsLongitude, load_json_rows
from tripoint.ingestion.parsing import ParseResult, parse_records

CALTRANS_CAMERA_NUMBER = re.compile(r" : (?:\(\w+\) )?")
"""The middle of a name such as "I-5 : (12) Main St"."""


class CameraRecord(BaseModel):
    name: RequiredText
    image_url: Annotated[HttpUrl, UrlConstraints(max_length=500)]
    lat: UsLatitude
    lon: UsLongitude


def parse_caltrans_cameras(body: bytes) -> ParseResult[CameraRecord]:
    return parse_records(load_json_rows(body, "data"), parse_caltrans_camera)


def parse_caltrans_camera(row: dict[str, Any]) -> CameraRecord | None:
    camera = row["cctv"]
    if camera["inService"] != "true":
        return None
    return CameraRecord(
        name=CALTRANS_CAMERA_NUMBER.sub(" at ", camera["location"]["locationName"]),
        image_url=camera["imageData"]["static"]["currentImageURL"],
        lat=camera["location"]["latitude"],
        lon=camera["location"]["longitude"],
    )


def parse_austin_cameras(body: bytes) -> ParseResult[CameraRecord]:
    return parse_records(load_json_rows(body), parse_austin_camera)


def parse_austin_camera(row: dict[str, Any]) -> CameraRecord:
    lon, lat = row["location"]["coordinates"]
    name = format_address(row["location_name"].partition("(")[0])
    return CameraRecord(name=name, image_url=row["screenshot_address"], lat=lat, lon=lon)
