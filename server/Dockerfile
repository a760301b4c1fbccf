# Build from the repository's root: docker build --file server/Dockerfile --tag sorrel .

FROM node:22-bookworm-slim AS console
WORKDIR /opt/sorrel
COPY package.json package-lock.json ./
COPY api-client/package.json api-client/
COPY console/package.json console/
RUN npm ci --workspace console --workspace api-client
COPY api-client api-client
COPY console console
COPY app/src/theme/colors.css app/src/theme/logoShape.ts app/src/theme/
RUN npm run build --workspace console

FROM python:3.11-slim-bookworm AS server
RUN python -m venv /opt/poetry && /opt/poetry/bin/pip install 'poetry>=2,<3'
WORKDIR /opt/sorrel/server
COPY server/pyproject.toml server/poetry.lock server/poetry.toml ./
RUN /opt/poetry/bin/poetry install --only main --no-root --compile --no-interaction
COPY server/migrations migrations
COPY server/src src
RUN /opt/poetry/bin/poetry install --only-root --no-interaction

FROM python:3.11-slim-bookworm
RUN useradd --uid 10001 --user-group --no-create-home sorrel \
    && install --directory --owner sorrel --group sorrel --mode 700 /var/lib/sorrel/backups
COPY --from=server /opt/sorrel/server /opt/sorrel/server
COPY --from=console /opt/sorrel/console/dist /opt/sorrel/console/dist
ENV PATH=/opt/sorrel/server/.venv/bin:$PATH \
    BACKUP_DIRECTORY=/var/lib/sorrel/backups
USER 10001
VOLUME /var/lib/sorrel/backups
EXPOSE 8000
ENTRYPOINT ["sorrel"]
CMD ["serve", "--host", "0.0.0.0", "--port", "8000"]
