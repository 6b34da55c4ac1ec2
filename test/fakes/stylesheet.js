// Metro compiles the stylesheet; under Jest, classes have no effect.
