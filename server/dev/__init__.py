"""The development entry point. Nothing in the counterdesk package imports it."""
