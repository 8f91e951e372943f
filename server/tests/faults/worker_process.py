"""The real scheduler in a process that a test can kill. Its settings arrive on standard input."""

import asyncio
import pickle
import sys
from dataclasses import replace

from dev.push import FixturePushSender
from dev.services import create_fake_services
from tripoint.generation.chat_completions import create_text_generator
from tripoint.worker import run_scheduler

settings, clock, push_url = pickle.load(sys.stdin.buffer)
services = replace(
    create_fake_services(clock),
    push_sender=FixturePushSender(push_url),
    text_generator=create_text_generator(settings),
)
asyncio.run(run_scheduler(settings, services))
