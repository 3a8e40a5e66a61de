"""Train the face classifier and the face heads of the classical signals."""
