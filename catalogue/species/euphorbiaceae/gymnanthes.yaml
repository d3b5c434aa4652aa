species:
  - id: 353
    latin: Gymnanthes lucida
    name: Crabwood
    other_names: [Oysterwood]
    synonyms: [Ateramnus lucidus]
    states: FL
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 30], spread: 0.55}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [2, 4], outline: [elliptic, oblanceolate, obovate], ratio: 2.6, margin: [scalloped, entire, fine], tip: [acute, round], base: wedge, stalk: 0.1, color: dark, underside: green, details: glossy}
    flower: {color: [yellow-green], type: catkin, size_in: 1.3, cluster: axil, posture: erect}
    fruit: {type: capsule, color: [brown, green], size_in: 0.35, parts: 3, posture: hanging, details: stalked}
    bark: {type: scaly, color: gray-brown, inner: tan, twig: gray, relief: fine}
    account:
      look_for: Glossy, veiny leaves with a tiny ear on each side of the base, and stubby flower spikes waiting in the leaf angles.
      description: A slim understory tree that makes up much of the pole-sized growth in hammocks of the Keys. Unlike many spurges it has no milky sap. The heartwood is dark and richly streaked.
      size: From 10 to 30 ft tall, with a trunk about 6 in thick.
      leaves: Alternate and leathery, 2 to 4 in long, usually with a few low teeth toward the tip. New ones are reddish.
      flowers: Yellowish green and fragrant, on spikes that form in summer and stretch to 1 or 2 in the next spring.
      fruit: A three-lobed capsule about ⅓ in wide on a long stalk, snapping apart when dry.
      bark: Gray-brown and smooth, later flaking to show a lighter layer.
      twigs: Thin and gray, dotted with small pores.
      habitat: Rockland hammocks in the Keys and on the nearby mainland.
    similar:
      Hippomane mancinella: Dangerous to touch; its broader leaves have long stalks, and it bears green applelike fruit.
      Drypetes lateriflora: Leaves are untoothed, long-pointed and uneven at the base.
