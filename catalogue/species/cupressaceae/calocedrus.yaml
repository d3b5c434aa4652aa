species:
  - id: 210
    latin: Calocedrus decurrens
    name: Incense-cedar
    other_names: [California incense-cedar]
    synonyms: [Libocedrus decurrens]
    states: CA NV OR
    frequency: common
    plant: {habit: tree, form: pyramidal, height_ft: [60, 190], spread: 0.3, bare_trunk: 0.2, density: dense}
    leaf: {type: spray, arrangement: [opposite, whorled], persistence: evergreen, length_in: [0.12, 0.5], color: green, underside: green, scent: strong, details: glossy}
    fruit: {type: cone, color: [red-brown, tan, yellow-green], size_in: 0.9, ratio: 2.4, posture: hanging, parts: 3, scales: thin, details: beaked}
    bark: {type: fibrous, color: cinnamon, inner: red-brown, twig: red-brown, relief: coarse}
    account:
      look_for: Flat, glossy sprays of long scales, cones like an open duck's bill, and deeply furrowed cinnamon bark.
      description: A regular member of the mixed conifer forest from Oregon through the Sierra Nevada, where its tapering reddish trunk is often mistaken for a young sequoia's. It tolerates both shade and drought, and crowds the understory where fire has been kept out. Its soft, fragrant wood is the standard for pencils.
      size: Commonly 60 to 130 ft tall, reaching about 190 ft, with a trunk 3 to 6 ft thick.
      leaves: Bright green scales ⅛ to ½ in long, in sets of four shaped like a slender wineglass. They are pungent when crushed and lack white markings.
      flowers: Golden pollen cones ¼ in long tint whole trees in midwinter.
      fruit: Hanging cones about 1 in long. Two large scales curve away from a central plate in early fall, freeing winged seeds.
      bark: Purplish and flaky on saplings, becoming fibrous and up to 6 in or more thick.
      twigs: Flattened and jointed-looking, often held in vertical fans.
      habitat: Mountain slopes and canyons with dry summers, including serpentine soil, mostly from 2,000 to 7,000 ft.
    similar:
      Thuja plicata: Scales are short, with white butterfly marks beneath, and the cones turn upward.
      Sequoiadendron giganteum: Foliage is in round, prickly cords, and the woody cones are egg-sized.
