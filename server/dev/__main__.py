from dev.commands import app

app(prog_name="python -m dev")
