from pafta.cli import app

app(prog_name="pafta")
