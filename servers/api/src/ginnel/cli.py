import json
from pathlib import Path
from typing import Annotated

import typer

from ginnel.app import create_api
from ginnel.core.server import run_server
from ginnel.core.settings import load_settings
from ginnel.osm.command import import_osm

cli = typer.Typer(
    help="Run the Ginnel API and load its data.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

cli.command()(import_osm)


@cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of worker processes.")] = 1,
) -> None:
    """Serve the API."""
    # A bad setting is reported once here, instead of by every worker.
    load_settings()
    run_server("ginnel.app:create_production_app", host, port, workers)


@cli.command()
def export_openapi(
    output_path: Annotated[Path, typer.Argument(dir_okay=False)] = Path("openapi.json"),
) -> None:
    """Write the OpenAPI file from which the app's API types are generated."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")
