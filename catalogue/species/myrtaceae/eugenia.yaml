shared:
  leaf: {type: simple, arrangement: opposite, persistence: evergreen, margin: entire, base: wedge, underside: [green, pale]}
  flower: {color: white, type: brush, cluster: axil, petals: 4}
  fruit: {type: berry, color: [black, red], cluster: axil, details: crown}
species:
  - id: 609
    latin: Eugenia axillaris
    name: White stopper
    states: FL
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [8, 25], spread: 0.6}
    leaf: {length_in: [1.25, 3], outline: [ovate, elliptic], ratio: 2, tip: [acute, taper, round], stalk: 0.1, color: dark, scent: strong, details: red-stalk}
    flower: {size_in: 0.3}
    fruit: {size_in: 0.4}
    bark: {type: smooth, color: light-gray, twig: gray}
    account:
      look_for: A whiff of skunk in a coastal hammock, coming from a slim, pale-barked tree with paired leaves.
      description: Walkers usually smell this understory tree before they see it, for its foliage gives off an earthy musk on warm, still days. It grows in crowds of thin, straight stems and ranges farther north than most of Florida's tropical trees.
      size: From 8 to 25 ft tall, with a trunk a few inches thick.
      leaves: Opposite, 1¼ to 3 in long, narrowed to a blunt point, with reddish stalks and tiny dark dots beneath. New growth is pinkish red.
      flowers: Small white puffs of stamens, in very short clusters at the leaf bases in midsummer.
      fruit: Round and under ½ in wide, turning red and then black. Many are deformed into woody galls.
      bark: Grayish white and smooth or slightly flaky.
      twigs: Stiff, gray and hairless.
      habitat: Hammocks and shell mounds along both coasts of the peninsula and in the Keys.
    similar:
      Eugenia foetida: Leaves are smaller and widest near the rounded tip.
      Myrcianthes fragrans: Has peeling reddish bark and long-stalked flowers and fruit.
  - id: 610
    latin: Eugenia foetida
    name: Spanish stopper
    other_names: [Boxleaf stopper]
    synonyms: [Eugenia myrtoides, Eugenia buxifolia]
    states: FL
    frequency: common
    plant: {habit: [tree, shrub], form: columnar, height_ft: [8, 20], spread: 0.45, density: dense}
    leaf: {length_in: [0.75, 2], outline: [obovate, oblanceolate, elliptic], ratio: 2.1, tip: round, veins: faint, stalk: 0.06, color: green, scent: faint}
    flower: {size_in: 0.22}
    fruit: {size_in: 0.25, color: [black, red, orange]}
    bark: {type: smooth, color: gray-brown, twig: gray}
    account:
      look_for: Small, paired, round-tipped leaves, with tiny flowers or berries pressed close along the bare twigs.
      description: A narrow, erect little tree that forms dense stands of poles in the dry hammocks of the Keys. Despite its Latin name, it has far less odor than white stopper. It takes salt wind well and is often planted as a screen.
      size: About 8 to 20 ft tall and half as wide.
      leaves: Opposite and leathery, ¾ to 2 in long, tapering to a very short stalk, with a yellowish green, finely dotted underside.
      flowers: White, mildly fragrant and under ¼ in wide, in nearly stalkless tufts in summer.
      fruit: A berry ¼ in wide with a tiny crown, ripening through reddish orange to black.
      bark: Gray to light reddish brown, mottled, and a little scaly when old.
      twigs: Thin and finely downy at the tips.
      habitat: Coastal thickets and hammocks on limestone or shell in South Florida.
    similar:
      Eugenia axillaris: Leaves are larger, pointed and red-stalked, with a skunky smell.
      Byrsonima lucida: Has jointed twigs and upright clusters of pink and white flowers.
