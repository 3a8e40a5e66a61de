"""From the source manifest to deduplicated, labelled files."""
