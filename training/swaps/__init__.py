"""Train the face-swap network and the face heads of the classical signals."""
