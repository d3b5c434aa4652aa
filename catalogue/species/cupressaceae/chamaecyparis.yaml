shared:
  plant: {habit: tree, density: dense}
  leaf: {type: spray, arrangement: opposite, persistence: evergreen, color: blue-green, scent: strong}
  fruit: {type: globe-cone, ratio: 1, details: bloom}
  bark: {type: fibrous, twig: red-brown}
species:
  - id: 211
    latin: Chamaecyparis lawsoniana
    name: Port Orford cedar
    other_names: [Lawson cypress, Lawson false cypress]
    synonyms: [Cupressus lawsoniana]
    states: CA OR
    frequency: occasional
    plant: {form: pyramidal, height_ft: [80, 200], spread: 0.28, details: drooping}
    leaf: {length_in: [0.06, 0.12], underside: pale, details: banded}
    fruit: {also: fleshy, color: [red-brown, blue, green], size_in: 0.35, parts: 8}
    bark: {color: gray-brown, inner: red-brown, relief: coarse}
    account:
      look_for: Lacy, flat blue-green sprays with a row of tiny white X marks on the underside.
      description: Wild only in southwestern Oregon and northwestern California, this tall, nodding-topped tree has given rise to hundreds of garden varieties. An introduced root disease, carried in mud on tires and boots, has killed many streamside stands.
      size: Often 80 to 150 ft tall, up to 200 ft, with a trunk 3 to 6 ft thick.
      leaves: Close-pressed scales no more than ⅛ in long, soft to the touch, with a sharp, resinous smell.
      flowers: Pollen cones are crimson and about ⅛ in long, tipping the sprays in March and April.
      fruit: Plentiful round cones ⅓ in wide with about eight shield-shaped scales, waxy blue-green before browning in their first fall.
      bark: Silvery brown over red-brown, in long fibrous ridges, and 6 in or more thick on old trees.
      twigs: Very thin, branching in one plane like a fern frond.
      habitat: Stream banks, seeps and moist slopes, often on serpentine, from the coast to about 6,000 ft.
    similar:
      Thuja plicata: Coarser, shinier sprays have butterfly-shaped marks, and the cones are oblong.
      Calocedrus decurrens: Scales are much longer than wide and have no white marks.
  - id: 212
    latin: Chamaecyparis thyoides
    name: Atlantic white-cedar
    other_names: [Southern white-cedar, Swamp cedar]
    synonyms: [Chamaecyparis henryae]
    states: AL CT DE FL GA MA MD ME MS NC NH NJ NY PA RI SC VA
    frequency: occasional
    plant: {form: spire, height_ft: [40, 90], spread: 0.27, bare_trunk: 0.4}
    leaf: {type: [spray, scale], length_in: [0.06, 0.12], underside: green}
    fruit: {also: fleshy, color: [blue, purple, red-brown], size_in: 0.25, parts: 6}
    bark: {color: gray, inner: red-brown}
    account:
      look_for: Straight, close-packed trunks in a swamp, with fine blue-green sprays and crumpled, pea-sized cones.
      description: This slender evergreen forms dark, pure stands over hummocks of sphagnum moss, seldom more than 100 miles from the sea. Its light, rot-proof wood was so prized for shingles and boats that most of the great cedar swamps were cut and drained. Good examples survive in the New Jersey Pine Barrens and on Cape Cod.
      size: Usually 40 to 60 ft tall, occasionally 90 ft, with a trunk 1 to 2 ft thick.
      leaves: Aromatic, overlapping scales up to ⅛ in long, many with a resin dot on the back. They take on a bronze cast in winter.
      flowers: Minute reddish to yellow pollen cones open at the twig ends in March and April.
      fruit: Round cones ¼ in wide, waxy bluish purple at first, then red-brown and opening in fall.
      bark: Ashy gray to reddish, in narrow, stringy ridges that often spiral up the trunk.
      twigs: Thin and only slightly flattened, in small fans that face every direction.
      habitat: Acid peat swamps, bogs and the banks of blackwater streams on the Coastal Plain.
    similar:
      Thuja occidentalis: Sprays are broader, flatter and yellow-green, with oblong cones.
      Juniperus virginiana: Grows on drier ground, with cordlike twigs and blue berrylike cones that never open.
