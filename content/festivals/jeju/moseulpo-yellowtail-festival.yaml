id: tour-506627
region: jeju
lat: 33.214498
lng: 126.252049
address: 제주특별자치도 서귀포시 대정읍 최남단해안로 66
importance: 2
startDate: '2026-11-19'
endDate: '2026-11-22'
texts:
  ko:
    name: 최남단 방어축제
    description: 바다가 차가워지면 한국의 남쪽 끝 마라도 부근의 거센 물살에서 방어가 기름지게 살을 찌웁니다. 그 배들이 들어오는 제주 모슬포항은 제철의 시작을 축제로 알립니다. 부두에서 체험과 공연이 열리고, 이 고장의 마늘과 감자도 장에 나옵니다. 두툼하게 썬 방어회를 김이나 묵은지와 함께 맛보시기 바랍니다.
  en:
    name: Southernmost Yellowtail Festival
    description: As the sea cools, yellowtail grow rich and firm in the strong currents near Marado, Korea's southernmost island. Moseulpo Port on Jeju, where the boats come in, opens the season with a festival. Activities and shows fill the quay, and local garlic and potatoes go on sale. Try the fish raw and thickly sliced, with dried seaweed or aged kimchi.
  ja:
    name: 最南端ブリ祭り
    description: 海が冷たくなると、韓国最南端の馬羅島付近の速い潮の中で、ブリに脂がのります。漁船が戻る済州の摹瑟浦港は、祭りで旬の始まりを告げます。岸壁では体験や公演が開かれ、地元のニンニクやジャガイモも並びます。厚く切った刺し身を、のりや熟成キムチと一緒に味わってみてください。
  zh-Hans:
    name: 最南端鰤鱼节
    description: 海水转凉后，韩国最南端马罗岛附近的急流里，鰤鱼长得肥美紧实。渔船归航的济州摹瑟浦港，用一场节庆宣告时令的到来。码头上有体验和演出，当地的大蒜、土豆也摆上集市。厚切的生鱼片，配上紫菜或陈年泡菜尝尝。
  es:
    name: Festival del Pez Limón del Extremo Sur
    description: Al enfriarse el mar, el pez limón engorda en las fuertes corrientes de Marado, la isla más meridional de Corea. El puerto de Moseulpo, en Jeju, adonde llegan los barcos, abre la temporada con una fiesta. En el muelle hay actividades, espectáculos y venta de ajos y patatas locales. Pruebe el pescado crudo, en lonchas gruesas, con alga seca o kimchi añejo.
  pt:
    name: Festival do Olhete do Extremo Sul
    description: Quando o mar esfria, o olhete engorda nas fortes correntes de Marado, a ilha mais ao sul da Coreia. O porto de Moseulpo, em Jeju, aonde chegam os barcos, abre a temporada com uma festa. No cais há atividades, shows e venda de alho e batata da região. Prove o peixe cru, em fatias grossas, com alga seca ou kimchi maturado.
  vi:
    name: Lễ hội cá cam cực nam
    description: Khi biển trở lạnh, cá cam béo chắc trong dòng nước xiết gần Marado, đảo cực nam Hàn Quốc. Cảng Moseulpo ở Jeju, nơi tàu cá cập bến, mở đầu mùa cá bằng một lễ hội. Trên bến có trải nghiệm, biểu diễn và các sạp tỏi, khoai tây địa phương. Hãy nếm cá sống thái dày cùng rong biển khô hoặc kim chi ủ lâu.
  th:
    name: เทศกาลปลาหางเหลืองใต้สุดแดน
    description: เมื่อทะเลเย็นลง ปลาหางเหลืองจะอ้วนมันในกระแสน้ำเชี่ยวใกล้มาราโด เกาะใต้สุดของเกาหลี ท่าเรือโมซึลโพบนเชจูที่เรือประมงเข้าเทียบจึงเปิดฤดูกาลด้วยงานเทศกาล ริมท่ามีกิจกรรม การแสดง และกระเทียมกับมันฝรั่งท้องถิ่นวางขาย ลองชิมปลาดิบหั่นหนากับสาหร่ายแห้งหรือกิมจิหมักนาน
  id:
    name: Festival Ikan Yellowtail Ujung Selatan
    description: Saat laut mendingin, ikan yellowtail menjadi gemuk di arus deras dekat Marado, pulau paling selatan Korea. Pelabuhan Moseulpo di Jeju, tempat kapal berlabuh, membuka musimnya dengan festival. Kegiatan dan pertunjukan memenuhi dermaga, dan bawang putih serta kentang setempat turut dijual. Cicipi ikannya mentah dalam irisan tebal, bersama rumput laut kering atau kimchi tua.
