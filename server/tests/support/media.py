"""Generates audio and image files."""

import io

import av
from PIL import Image

SAMPLE_RATE = 8000


def build_audio(seconds=2, container_format="wav", codec="pcm_s16le"):
    output = io.BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        frame = av.AudioFrame("s16", "mono", seconds * SAMPLE_RATE)
        frame.sample_rate = SAMPLE_RATE
        frame.planes[0].update(bytes(frame.planes[0].buffer_size))
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()


def build_image(size=(900, 600), image_format="JPEG", *, mode="RGB", color="red", **options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()
