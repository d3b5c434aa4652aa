species:
  - id: 1017
    latin: Larrea tridentata
    name: Creosote bush
    other_names: [Creosote, Gobernadora, Hediondilla]
    synonyms: [Larrea divaricata, Covillea tridentata]
    states: AZ CA NM NV TX UT
    frequency: common
    plant: {habit: shrub, form: open, height_ft: [3, 12], spread: 1.2, stems: 12, density: sparse}
    leaf: {type: [pinnate, simple], arrangement: opposite, persistence: evergreen, length_in: [0.2, 0.7], outline: [lance, ovate, elliptic], ratio: 2.3, margin: entire, tip: acute, base: oblique, veins: faint, stalk: 0.1, leaflets: [2, 2], leaflet_in: 0.35, color: yellow-green, underside: green, scent: strong, details: glossy}
    flower: {color: yellow, type: open, size_in: 0.85, petals: 5}
    fruit: {type: capsule, color: [white, gray], size_in: 0.28, ratio: 1, parts: 5, details: [hairy, closed]}
    bark: {type: smooth, color: gray, twig: gray-brown}
    account:
      look_for: An airy olive-green shrub with dark-ringed stems and tiny varnished leaves that smell like desert rain.
      description: The ruling shrub of the Mojave, Sonoran and Chihuahuan deserts, spaced across the plains as evenly as an orchard. As the center of an old plant dies, new stems arise around the rim and slowly form a ring. One Mojave ring is thought to be more than 11,000 years old.
      size: Usually 3 to 8 ft tall, reaching 12 ft where runoff collects.
      leaves: Opposite, evergreen and mostly under ½ in long, each made of two pointed leaflets joined at the base like a cloven hoof. They turn bronze in drought.
      flowers: Yellow and up to 1 in wide, with five petals twisted like fan blades, chiefly in spring but after rain in any season.
      fruit: A fuzzy white ball about ¼ in across that breaks into five one-seeded parts.
      bark: Gray and fairly smooth, darker at the base.
      twigs: Slender and flexible, with a black resinous band at each joint.
      habitat: Well-drained desert flats, fans and hillsides below about 5,000 ft.
    similar:
      Flourensia cernua: Leaves are alternate, undivided and larger, and the flower heads nod.
      Peucephyllum schottii: Has crowded needlelike leaves and rayless yellow heads.
