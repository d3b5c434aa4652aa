species:
  - id: 981
    latin: Gordonia lasianthus
    name: Loblolly bay
    other_names: [Gordonia, Holly bay]
    states: AL FL GA MS NC SC
    frequency: common
    plant: {habit: [tree, shrub], form: columnar, height_ft: [25, 75], spread: 0.35}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [3, 7], outline: [elliptic, oblanceolate, oblong], ratio: 2.9, margin: [fine, scalloped], tip: [acute, round], base: wedge, veins: faint, stalk: 0.08, color: dark, underside: green, details: glossy}
    flower: {color: white, type: saucer, size_in: 2.75, petals: 5, eye: yellow}
    fruit: {type: capsule, color: [brown, tan], size_in: 0.65, ratio: 1.5, posture: erect, parts: 5, details: [stalked, hairy, beaked]}
    bark: {type: furrowed, color: gray, inner: red-brown, twig: brown, relief: coarse}
    account:
      look_for: A narrow swamp evergreen with shallowly toothed, glossy leaves, a few always scarlet, and large white summer flowers.
      description: A native relative of the camellias, rising as a straight, slim column above the shrubs of southern peatlands. It grows with sweetbay and swamp bay, and is the only one of the three bays with toothed, unscented leaves. On the poorest deep peat it stays shrubby.
      size: Usually 25 to 60 ft tall, reaching 75 ft, with a trunk 1 to 1½ ft thick.
      leaves: Alternate, leathery and 3 to 7 in long, green on both sides, with low, blunt teeth. Old leaves redden one at a time throughout the year.
      flowers: Fragrant and up to 3 in across, with 5 silky, fringed petals and a mass of yellow stamens, each on a long reddish stalk from May to September.
      fruit: A pointed, silky, woody capsule about ⅔ in long that opens in five parts to release winged seeds.
      bark: Gray to reddish brown, thick and deeply cut into flat-topped ridges on old trees.
      twigs: Stout and dark brown, with silky-haired buds.
      habitat: Bayheads, pocosins, Carolina bays and seepage swamps of the Coastal Plain.
    similar:
      Magnolia virginiana: Untoothed leaves are silvery white beneath.
      Persea palustris: Aromatic, smooth-edged leaves are hairy below and often swollen with galls.
