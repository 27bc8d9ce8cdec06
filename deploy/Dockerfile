# UNTESTED: this image has never been built or run.
#
#   npm pack --pack-destination deploy
#   docker build --tag chartwren deploy
#   docker run --init --publish 443:4400 --env-file settings.env \
#     --volume chartwren:/var/lib/chartwren \
#     --volume chartwren-keys:/etc/chartwren/keys chartwren
#
# It listens beyond loopback, so settings.env must set up mail, and either a
# certificate or a trusted proxy.

FROM node:20-bookworm AS install
COPY chartwren-*.tgz /tmp/
# The CPU runtime is in the package. Its installer would add CUDA libraries.
RUN ONNXRUNTIME_NODE_INSTALL=skip \
  npm install --global --prefix /opt/chartwren /tmp/chartwren-*.tgz

FROM node:20-bookworm-slim
COPY --from=install /opt/chartwren /opt/chartwren
ENV PATH=/opt/chartwren/bin:$PATH \
  CHARTWREN_HOST=0.0.0.0 \
  CHARTWREN_DATA_DIR=/var/lib/chartwren/data \
  CHARTWREN_MODELS_DIR=/var/lib/chartwren/models \
  CHARTWREN_CODES_DIR=/var/lib/chartwren/codes \
  CHARTWREN_KEY_FILE=/etc/chartwren/keys/master.key
RUN install -d -o node -g node -m 700 /var/lib/chartwren /etc/chartwren/keys
USER node
VOLUME /var/lib/chartwren /etc/chartwren/keys
EXPOSE 4400
ENTRYPOINT ["chartwren"]
CMD ["serve"]
