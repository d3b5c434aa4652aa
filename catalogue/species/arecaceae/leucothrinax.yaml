species:
  - id: 54
    latin: Leucothrinax morrisii
    name: Key thatch palm
    other_names: [Brittle thatch palm, Key thatch]
    synonyms: [Thrinax morrisii, Thrinax microcarpa]
    states: FL
    frequency: occasional
    plant: {habit: [tree, shrub], form: palm, height_ft: [3, 35], spread: 0.45, bare_trunk: 0.6, stems: 1}
    leaf: {type: fan, arrangement: [alternate, whorled], persistence: evergreen, length_in: [24, 42], stalk: 1.1, sinus: 0.55, color: blue-green, underside: [pale, white-felt]}
    flower: {color: [white, yellow], type: star, size_in: 0.12, cluster: panicle}
    fruit: {type: berry, color: [white, cream, yellow], size_in: 0.2, ratio: 1, cluster: panicle, posture: hanging}
    bark: {type: ringed, color: light-gray, relief: fine}
    account:
      look_for: Blue-green fans with whitish undersides, on smooth stalks that split into an upside-down V at the trunk.
      description: A West Indian palm that reaches the United States in the Florida Keys. It roots in cracks in bare limestone and stands up to drought, salt wind and hurricanes. On Big Pine Key it forms much of the understory beneath the slash pines.
      size: Usually 3 to 20 ft tall, at times 35 ft, with a trunk 4 to 10 in thick.
      leaves: Fans 2 to 3½ ft across, cut about halfway into pointed segments, with a waxy coat and rows of minute white dots below.
      flowers: White, aging yellowish, on arching stalks as long as the leaves or longer, chiefly in spring.
      fruit: White beads under ¼ in wide, yellowing with age and sitting almost directly on the branches of the cluster.
      bark: Pale gray and faintly ringed, sometimes with a mass of roots at the foot.
      twigs: No branches. Loose fibers mat the leaf bases together.
      habitat: Pine rocklands and the sunny margins of hammocks, mostly in the lower Keys.
    similar:
      Thrinax radiata: Fans are yellowish green beneath, and each fruit has its own short stalk.
      Coccothrinax argentata: Fans are cut nearly to the center, leafstalk bases are unsplit, and the fruit is black.
