species:
  - id: 611
    latin: Myrcianthes fragrans
    name: Simpson's stopper
    other_names: [Twinberry, Twinberry stopper, Nakedwood]
    synonyms: [Eugenia simpsonii, Eugenia dicrana, Eugenia fragrans]
    states: FL
    frequency: occasional
    plant: {habit: [tree, shrub], form: vase, height_ft: [8, 30], spread: 0.7, stems: 3, density: dense}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [0.75, 2.5], outline: [elliptic, obovate], ratio: 1.9, margin: entire, tip: [round, acute, notched], base: wedge, veins: faint, stalk: 0.1, color: green, underside: [green, pale], scent: strong, details: glossy}
    flower: {color: white, type: open, size_in: 0.45, cluster: flat, petals: 4, count: 3, details: long-stamens}
    fruit: {type: berry, color: [orange, red], size_in: 0.35, ratio: 1.15, count: 2, details: [crown, stalked]}
    bark: {type: mottled, color: cinnamon, inner: tan, twig: brown}
    account:
      look_for: Sleek, flaking, reddish tan trunks under small paired leaves that smell of nutmeg and pine.
      description: A dense shrub in the sun and a sinuous small tree in shade, with bark as smooth and cool as a crape myrtle's. It is uncommon in the wild but now widely planted, and cardinals and mockingbirds come for its fruit.
      size: Usually 8 to 20 ft tall, occasionally 30 ft.
      leaves: Opposite, leathery and ¾ to 2½ in long, peppered with minute oil glands.
      flowers: Fragrant and nearly ½ in wide, with four white petals and a burst of stamens, on long forked stalks mostly in April and May.
      fruit: Orange-red and about ⅓ in long, commonly in pairs, in late summer.
      bark: Shedding in thin plates to leave patches of copper, tan and gray.
      twigs: Wiry and light brown.
      habitat: Coastal and inland hammocks over limestone or shell in the Florida peninsula.
    similar:
      Eugenia axillaris: Has tight gray bark, a skunky odor and nearly stalkless black berries.
      Forestiera segregata: Its paired leaves are scentless, and its fruit is blue-black with no crown.
