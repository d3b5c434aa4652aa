species:
  - id: 802
    latin: Peraphyllum ramosissimum
    name: Wild crab apple
    other_names: [Peraphyllum]
    states: CA CO ID NM NV OR UT
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [3, 9], spread: 1.3, density: dense}
    leaf: {type: simple, arrangement: [alternate, whorled], persistence: deciduous, length_in: [0.6, 1.6], outline: [oblanceolate, elliptic], ratio: 4, margin: [entire, fine], tip: [acute, round], base: wedge, veins: faint, stalk: 0.04, color: gray-green, underside: [green, hairy], autumn: yellow, details: clustered}
    flower: {color: [white, pink], type: open, size_in: 0.75, cluster: umbel, petals: 5, count: 2}
    fruit: {type: berry, color: [yellow, red, orange], size_in: 0.45, ratio: 1, posture: hanging, details: crown}
    bark: {type: smooth, color: gray, twig: gray-brown}
    account:
      look_for: Tufts of narrow leaves on a stiff gray bush, with apple-like blossoms or marble-sized, red-cheeked yellow fruit.
      description: Not a true apple, this dryland shrub is the only member of its genus and is closer kin to the serviceberries. It grows slowly and patchily across the interior West, and is especially plentiful around Mesa Verde.
      size: Usually 3 to 6 ft tall, at most 9 ft, and intricately branched.
      leaves: Almost stalkless, about ½ to 1½ in long and widest near the tip, with smooth or minutely toothed edges.
      flowers: Fragrant, white to pale pink and ¾ in wide, with five round petals, one to three together in April and May.
      fruit: A shiny globe nearly ½ in wide, crowned with sepals, ripening in July.
      bark: Ash gray and mostly smooth.
      twigs: Rigid but thornless, with many short leaf-bearing spurs.
      habitat: Dry hillsides with sagebrush, Gambel oak, pinyon or juniper, up to about 8,000 ft.
    similar:
      Amelanchier utahensis: Leaves are rounded, stalked and plainly toothed.
      Prunus andersonii: Twigs end in spines, and the fruit is fuzzy.
