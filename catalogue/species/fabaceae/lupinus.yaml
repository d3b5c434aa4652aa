shared:
  plant: {habit: shrub, form: mound}
  leaf: {type: palmate, arrangement: alternate, persistence: evergreen, outline: oblanceolate, margin: entire, base: wedge, veins: faint}
  flower: {type: pea, cluster: raceme, posture: erect}
  fruit: {type: pod, cluster: raceme, posture: erect, details: hairy}
species:
  - id: 373
    latin: Lupinus albifrons
    name: Silver bush lupine
    other_names: [Silver lupine, White-leaf bush lupine]
    states: CA NV OR
    frequency: common
    caution:
      poison: The seeds and foliage contain poisonous alkaloids.
    plant: {height_ft: [1, 6], spread: 1.2}
    leaf: {length_in: [1, 3], ratio: 3.8, tip: [round, acute], stalk: 1, leaflets: [6, 10], leaflet_in: 0.9, color: silver, underside: [white-felt, hairy]}
    flower: {color: [purple, blue, lavender], size_in: 0.55, eye: yellow}
    fruit: {color: [tan, brown], size_in: 1.6, ratio: 5}
    bark: {color: gray-brown, twig: light-gray}
    account:
      look_for: A rounded, silvery bush with hand-shaped leaves and tall spires of violet pea flowers.
      description: The common shrubby lupine of California's foothills, quick to colonize road cuts, slides and burns. It usually has a short woody trunk, though mountain forms lie nearly flat. Caterpillars of the endangered Mission blue butterfly feed on it.
      size: Typically 2 to 5 ft tall, ranging from 1 to 6 ft.
      leaves: Alternate and long-stalked, with 6 to 10 silky leaflets about 1 in long spreading from one point.
      flowers: Fragrant, in loose rings on stalks up to 1 ft long from March to June. The yellow or white patch on the upper petal turns purple with age.
      fruit: A hairy pod 1 to 2 in long that twists open to fling out mottled seeds.
      bark: Gray-brown and lightly fissured.
      twigs: Coated in flat, shining white hairs.
      habitat: Sunny, rocky or sandy slopes in chaparral, grassland and open woods.
    similar:
      Lupinus arboreus: Has greener leaves and usually yellow flowers, and keeps to the coast.
  - id: 374
    latin: Lupinus arboreus
    name: Yellow bush lupine
    other_names: [Tree lupine, Coastal bush lupine]
    states: CA
    frequency: common
    caution:
      poison: All parts are poisonous, the pods and seeds most of all.
    plant: {height_ft: [3, 7], spread: 1.3, density: dense}
    leaf: {length_in: [1.5, 4], ratio: 5, tip: [acute, round], stalk: 0.8, leaflets: [5, 12], leaflet_in: 1.5, color: green, underside: hairy}
    flower: {color: [yellow, lavender, blue, purple], size_in: 0.65}
    fruit: {color: [brown, black], size_in: 2.3, ratio: 5.5}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A chest-high seaside bush with green, hand-shaped leaves and spikes of soft yellow pea flowers.
      description: This fast, short-lived shrub enriches bare sand with nitrogen. Whole stands die when moth larvae bore into the roots, then return from buried seed. It is native to the central coast and invasive on dunes farther north, where it was planted.
      size: From 3 to 7 ft tall, with a short, thick trunk.
      leaves: Alternate, with 5 to 12 narrow leaflets mostly 1 to 2 in long, nearly smooth above and silky beneath.
      flowers: Sweet-scented and about ⅔ in long, sometimes lilac, blue or purple, in spires 4 to 12 in tall from April to July.
      fruit: A hairy, dark brown pod 1½ to 3 in long that pops open on warm days.
      bark: Grayish brown, soft and shallowly cracked.
      twigs: Green or purplish and finely downy.
      habitat: Dunes, ocean bluffs and coastal scrub.
    similar:
      Lupinus albifrons: Leaves are silver on both sides, and the flowers are never yellow.
