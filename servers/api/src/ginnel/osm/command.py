from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import rich
import typer
from rich.markup import escape
from rich.progress import Progress, SpinnerColumn, TextColumn, TimeElapsedColumn
from rich.table import Column, Table
from sqlalchemy.exc import OperationalError, ProgrammingError

from ginnel.core.settings import load_data_settings
from ginnel.osm.errors import OsmImportError
from ginnel.osm.service import MAX_CLOSED_FRACTION, ImportSummary, import_osm_file
from ginnel.osm.venue_filter import SkipReason

_FILE_ARGUMENT = typer.Argument(exists=True, dir_okay=False, help="An .osm.pbf or .osm extract.")
_REPLACE_OPTION = typer.Option(
    "--replace", help=f"Import even if over {MAX_CLOSED_FRACTION:.0%} of the pubs would close."
)


def import_osm(
    file: Annotated[Path, _FILE_ARGUMENT], replace: Annotated[bool, _REPLACE_OPTION] = False
) -> None:
    """Replace the pubs, places and walking tiles with those of an OpenStreetMap extract."""
    settings = load_data_settings()
    try:
        with _show_stages() as start_stage:
            summary = import_osm_file(file, settings, replace=replace, on_stage=start_stage)
    except OsmImportError as error:
        _exit_with_error(str(error))
    except OperationalError as error:
        _exit_with_error(f"PostgreSQL at DATABASE_URL failed: {_get_first_line(error.orig)}")
    except ProgrammingError as error:
        _exit_with_error(f"{_get_first_line(error.orig)}; has `alembic upgrade head` been run?")
    except OSError as error:
        _exit_with_error(f"cannot write to DATA_DIRECTORY: {error}")
    rich.print(_create_summary_table(summary))


@contextmanager
def _show_stages() -> Iterator[Callable[[str], None]]:
    """Yield a function that ticks off the current stage and starts timing the next."""
    columns = (
        SpinnerColumn(finished_text="✓"),
        TextColumn("{task.description}"),
        TimeElapsedColumn(),
    )
    with Progress(*columns) as progress:

        def finish_stage() -> None:
            if progress.task_ids:
                progress.update(progress.task_ids[-1], completed=1)

        def start_stage(description: str) -> None:
            finish_stage()
            progress.add_task(escape(description), total=1, visible=progress.console.is_terminal)
            if not progress.console.is_terminal:
                typer.echo(description)

        yield start_stage
        finish_stage()


def _create_summary_table(summary: ImportSummary) -> Table:
    counts = {
        "Pubs": summary.pub_count,
        "Bars": summary.bar_count,
        "Places": summary.place_count,
        "Postcode districts": summary.postcode_district_count,
        "Duplicates merged": summary.duplicate_count,
        **{f"Skipped as {reason}": summary.skipped_counts[reason] for reason in SkipReason},
        "No longer listed, marked closed": summary.closed_count,
    }
    table = Table(Column(), Column(justify="right"), box=None, show_header=False)
    for label, count in counts.items():
        table.add_row(label, f"{count:,}")
    table.add_row("Walking tiles", summary.tiles_directory_name or "none: routes are estimates")
    return table


def _get_first_line(error: BaseException | None) -> str:
    return str(error).partition("\n")[0]


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Import failed: {message}", err=True)
    raise typer.Exit(1)
