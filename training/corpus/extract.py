"""Copy each source's files, unmodified, from its repository to `<data>/files/<source id>/`."""

import argparse
import hashlib
import io
import re
import subprocess
from collections.abc import Iterator
from pathlib import Path, PurePosixPath

from PIL import Image

from corpus.manifest import Source, read_sources

MINIMUM_SHORT_SIDE = 256
FILE_LIMITS = {
    ("train", "image"): 1200,
    ("train", "video"): 80,
    ("tuning", "image"): 40,
    ("tuning", "video"): 30,
}


def hash_path(path: str) -> str:
    """Return a digest that orders files pseudo-randomly and makes base names unique."""
    return hashlib.sha256(path.encode(errors="surrogateescape")).hexdigest()[:8]


def select_paths(source: Source, tree_paths: list[str]) -> list[str]:
    """Return the members of `tree_paths` that belong to `source`, in digest order."""
    if source.paths is not None:
        selected = set(source.paths) & set(tree_paths)
    else:
        selected = {path for path in tree_paths if re.search(source.pattern or "", path)}
    return sorted(selected, key=hash_path)


def read_blobs(git_directory: Path, source: Source) -> Iterator[tuple[str, bytes]]:
    """Yield the path and bytes of each file of `source` at its commit, skipping absent blobs."""
    git = ["git", "-C", str(git_directory)]
    listing = subprocess.check_output([*git, "ls-tree", "-rz", source.commit])
    entries = [entry.split("\t", 1) for entry in listing.decode(errors="replace").split("\0")[:-1]]
    object_ids = {path: header.split()[2] for header, path in entries}
    with subprocess.Popen(
        [*git, "cat-file", "--batch"], stdin=subprocess.PIPE, stdout=subprocess.PIPE
    ) as process:
        assert process.stdin and process.stdout
        for path in select_paths(source, list(object_ids)):
            process.stdin.write(f"{object_ids[path]}\n".encode())
            process.stdin.flush()
            header = process.stdout.readline().split()
            if header[-1] != b"missing":
                yield path, process.stdout.read(int(header[2]) + 1)[:-1]


def is_usable(blob: bytes, media: str) -> bool:
    """Reject Git LFS pointers, non-images and images under MINIMUM_SHORT_SIDE."""
    if media == "video":
        return not blob.startswith(b"version https://git-lfs")
    try:
        with Image.open(io.BytesIO(blob)) as image:
            return min(image.size) >= MINIMUM_SHORT_SIDE
    except (OSError, ValueError, Image.DecompressionBombError):
        return False


def extract_source(source: Source, git_directory: Path, output_directory: Path) -> int:
    """Write the files of `source`; `output_directory` appears only once it is complete."""
    partial_directory = output_directory.with_name(f".{output_directory.name}.partial")
    partial_directory.mkdir(parents=True, exist_ok=True)
    file_limit = FILE_LIMITS.get((source.split, source.media))
    file_count = 0
    for path, blob in read_blobs(git_directory, source):
        if not is_usable(blob, source.media):
            continue
        base_name = re.sub(r"[^A-Za-z0-9._-]", "_", PurePosixPath(path).name)[-120:]
        (partial_directory / f"{hash_path(path)}-{base_name}").write_bytes(blob)
        file_count += 1
        if file_count == file_limit:
            break
    partial_directory.rename(output_directory)
    return file_count


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("repository_directory", type=Path, help="holds <owner>+<name>/repo")
    parser.add_argument("--no-clone", action="store_true", help="skip absent repositories")
    parser.add_argument("--repository", help="extract only this <owner>/<name>")
    arguments = parser.parse_args()
    for source in read_sources():
        output_directory = arguments.data_directory / "files" / source.id
        if output_directory.exists() or arguments.repository not in (None, source.repository):
            continue
        git_directory = (
            arguments.repository_directory / source.repository.replace("/", "+") / "repo"
        )
        if not git_directory.exists():
            if arguments.no_clone:
                continue
            url = f"https://github.com/{source.repository}.git"
            subprocess.run(["git", "clone", "--bare", url, str(git_directory)], check=True)
        print(source.id, extract_source(source, git_directory, output_directory), flush=True)


if __name__ == "__main__":
    main()
