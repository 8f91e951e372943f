"""Region follows, devices and the delivery of brief notifications."""
