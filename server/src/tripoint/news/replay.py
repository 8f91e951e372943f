from pathlib import Path


def replay_file(input_file: Path, output_file: Path) -> None:
    raise NotImplementedError
