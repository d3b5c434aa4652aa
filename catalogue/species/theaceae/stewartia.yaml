shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: [fine, entire], tip: [taper, acute], veins: looping, color: green, underside: [hairy, green]}
  flower: {color: [white, cream], type: saucer, petals: 5}
species:
  - id: 982
    latin: Stewartia malacodendron
    name: Silky camellia
    other_names: [Virginia stewartia, Silky stewartia]
    states: AL AR FL GA LA MS NC SC TX VA
    frequency: scarce
    plant: {habit: [shrub, tree], form: open, height_ft: [8, 20], spread: 1.1, stems: 2, details: layered}
    leaf: {length_in: [2, 4.5], outline: [elliptic, ovate], ratio: 2, base: wedge, stalk: 0.06, autumn: yellow}
    flower: {size_in: 3, eye: purple}
    fruit: {type: capsule, color: [brown, green], size_in: 0.6, ratio: 0.9, parts: 5, details: [calyx, hairy]}
    bark: {type: smooth, color: gray-brown, inner: red-brown, twig: brown}
    account:
      look_for: Wide white flowers with purple stamens and bluish anthers, facing upward along flat sprays of foliage.
      description: A wild cousin of the garden camellia, thinly scattered through old hardwood forest, mainly on the Coastal Plain. Its tiered branches look much like a dogwood's, and few people notice it outside its brief season of bloom.
      size: Generally 8 to 15 ft tall and as wide, sometimes 20 ft.
      leaves: Alternate in two rows, thin and 2 to 4½ in long, with minute teeth, a fine fringe and silky hair on the underside.
      flowers: About 3 in across, with 5 crinkled petals, borne singly from April to early June.
      fruit: A rounded, woody capsule a little over ½ in wide, containing glossy, wingless brown seeds.
      bark: Gray-brown to reddish, tight and only slightly flaky.
      twigs: Slender and zigzag, with pointed, silvery-haired buds in plain view.
      habitat: Moist, acid ravine slopes, bluffs and creek banks, often beneath beech.
    similar:
      Stewartia ovata: Larger leaves have winged stalks that hide the buds, and the capsule is sharply pointed.
      Cornus florida: Leaves are opposite, with veins that curve toward the tip.
  - id: 983
    latin: Stewartia ovata
    name: Mountain camellia
    other_names: [Mountain stewartia]
    synonyms: [Stewartia pentagyna]
    states: AL GA KY MS NC SC TN VA
    frequency: scarce
    plant: {habit: [tree, shrub], form: spreading, height_ft: [10, 22], spread: 0.9, stems: 3}
    leaf: {length_in: [2.5, 6], outline: [ovate, elliptic], ratio: 1.8, base: round, stalk: 0.1, autumn: orange}
    flower: {size_in: 3, eye: yellow}
    fruit: {type: capsule, color: [brown, red-brown], size_in: 0.75, ratio: 1.4, parts: 5, details: [beaked, hairy, calyx]}
    bark: {type: furrowed, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: Frilled white camellia flowers in midsummer, on a small streamside tree whose leafstalks wrap around the buds.
      description: An elusive understory tree of the southern Appalachians and Cumberland Plateau, with a few outposts to the east. It favors gaps among rhododendrons in river gorges, where fallen blossoms on the path may be the first sign of it.
      size: About 10 to 15 ft tall, now and then over 20 ft.
      leaves: Alternate, broadly oval and 2½ to 6 in long, with a rounded base, tiny fringed teeth and sparse hair below. Fall brings out orange and scarlet.
      flowers: Roughly 3 in wide, with 5 or 6 ragged-edged petals and white, yellow or sometimes purple stamens, in June and July.
      fruit: A hairy, beaked, five-angled capsule ¾ in long, with flat, narrowly winged seeds.
      bark: Gray-brown, in fine, shallow ridges.
      twigs: Reddish to grayish brown and smooth, spreading in level fans.
      habitat: Acid, wooded stream banks and bluffs, mostly below 3,000 ft.
    similar:
      Stewartia malacodendron: Blooms in spring, with smaller leaves, exposed buds and a round capsule.
      Halesia carolina: Has striped young bark, slender leafstalks and four-winged fruit.
