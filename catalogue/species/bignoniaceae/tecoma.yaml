species:
  - id: 148
    latin: Tecoma stans
    name: Yellow bells
    other_names: [Esperanza, Yellow trumpetbush, Yellow elder]
    synonyms: [Stenolobium stans]
    states: AZ FL NM TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [3, 30], spread: 0.8}
    leaf: {type: [pinnate, trifoliate], arrangement: opposite, persistence: [deciduous, evergreen], length_in: [4, 10], leaflets: [3, 13], leaflet_in: 2.5, outline: [lance, elliptic, linear], ratio: 4, margin: [toothed, coarse], tip: taper, base: wedge, color: green, underside: green}
    flower: {color: yellow, type: funnel, size_in: 2, cluster: raceme, petals: 5, count: 7}
    fruit: {type: pod, also: dry, color: [tan, brown, green], size_in: 6, ratio: 22, count: 4, posture: hanging}
    bark: {type: furrowed, color: gray-brown, twig: green, relief: fine}
    account:
      look_for: Bunches of bright yellow trumpets above paired leaves with sharply toothed leaflets.
      description: Surprisingly lush for a plant of hot rock, this shrub freezes back in cold winters and regrows from the base. Wild southwestern plants have narrow leaflets; the broader-leaved tropical form is the one seen in Florida and most gardens.
      size: Just 3 to 8 ft tall in the desert, up to 30 ft where there is no frost.
      leaves: Opposite, 4 to 10 in long, with 3 to 13 bright green, long-pointed leaflets.
      flowers: About 2 in long, with faint red lines in the throat, in flushes from April to November.
      fruit: A narrow capsule 3 to 8 in long that splits to free papery-winged seeds.
      bark: Pale gray-brown, furrowed only on large stems.
      twigs: Smooth and green, turning tan with light dots.
      habitat: Boulder slopes and canyons near the Mexican border; hammock edges in South Florida.
    similar:
      Fraxinus velutina: A tree with broader leaflets, no showy flowers and paddle-shaped winged fruit.
      Sambucus cerulea: Has flat clusters of tiny cream flowers and powdery blue berries.
