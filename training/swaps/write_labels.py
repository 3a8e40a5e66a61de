"""Write `swap-tuning.csv` for `npm run calibrate`, and `swap-clips.csv` for reporting."""

import argparse
from pathlib import Path

from PIL import Image

from corpus.labels import write_rows
from swaps.splits import select_rows
from swaps.tuning import draw_tuning_faces


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    data_directory: Path = parser.parse_args().data_directory
    labels_directory = data_directory / "labels"
    write_rows(labels_directory / "swap-clips.csv", select_rows(labels_directory)["held-out"])

    (data_directory / "swaps/pictures").mkdir(exist_ok=True)
    rows = []
    for index, face in enumerate(draw_tuning_faces(data_directory)):
        label = "ai" if face.is_fake else "real"
        path = f"../swaps/pictures/{index}.png"
        Image.fromarray(face.face.pixels).save(labels_directory / path, compress_level=1)
        rows.append(
            {
                "path": path,
                "label": label,
                "source": f"{face.group}-{label}",
                "generator": face.group if face.is_fake else "camera",
                "content": "face",
            }
        )
    write_rows(labels_directory / "swap-tuning.csv", rows)


if __name__ == "__main__":
    main()
