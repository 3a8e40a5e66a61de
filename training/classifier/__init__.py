"""Sample cache, training and export of the primary classifier."""
