"""Create or drop the PostgreSQL database that DATABASE_URL names."""

import argparse
import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def create_database(connection: psycopg.Connection, name: str) -> None:
    if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(connection: psycopg.Connection, name: str) -> None:
    connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


def main() -> None:
    actions = {"create": create_database, "drop": drop_database}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=actions)
    action = parser.parse_args().action
    url = os.environ["DATABASE_URL"]
    try:
        name = conninfo_to_dict(url).get("dbname")
        if not name:
            sys.exit("DATABASE_URL must end in a database name")
        with psycopg.connect(
            url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            actions[action](connection, str(name))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot {action} the database; start PostgreSQL or set DATABASE_URL ({reason})")


if __name__ == "__main__":
    main()
