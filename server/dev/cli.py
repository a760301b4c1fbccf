"""The operator commands on development settings: `python -m dev.cli [--database NAME] COMMAND`."""

from dev.databases import get_database_url
from dev.settings import create_development_settings
from sorrel.cli import create_parser, run_command


def main() -> None:
    parser = create_parser("python -m dev.cli")
    parser.add_argument("--database", help="database name, replacing the one in DATABASE_URL")
    arguments = parser.parse_args()
    database_url = get_database_url(arguments.database)
    run_command(arguments, lambda: create_development_settings(database_url))


if __name__ == "__main__":
    main()
