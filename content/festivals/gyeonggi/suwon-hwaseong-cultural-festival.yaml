id: tour-914138
region: gyeonggi
lat: 37.281882
lng: 127.014394
address: 경기도 수원시 팔달구 정조로 825
importance: 3
startDate: '2026-10-04'
endDate: '2026-10-11'
texts:
  ko:
    name: 수원화성문화제
    description: '1795년 정조는 아버지의 묘를 찾고 어머니의 회갑을 축하하려 여드레 동안 수원에 다녀갔습니다. 그 여정을 꼼꼼히 적은 왕실 기록이 이 축제의 대본입니다. 말과 깃발, 악대가 이어지는 한국 최대 규모의 왕실 행렬이 세계유산 화성을 지납니다. 낮에는 행궁에서 전통문화를 체험하고 밤에는 성곽을 배경으로 공연을 즐깁니다.'
  en:
    name: Suwon Hwaseong Cultural Festival
    description: In 1795, King Jeongjo made an eight-day journey to Suwon to visit his father's tomb and celebrate his mother's sixtieth birthday. The meticulous court record of that trip is this festival's script. Korea's largest royal procession brings horses, banners and musicians to Hwaseong Fortress, a World Heritage site. Days offer traditional activities at the palace, and nights bring performances beside the walls.
  ja:
    name: 水原華城文化祭
    description: '1795年、正祖は父の墓に参り、母の還暦を祝うため、八日間の水原行幸を行いました。その旅を細かく記した王室の記録が、この祭りの台本です。馬や旗、楽隊が続く韓国最大規模の王の行列が、世界遺産の華城を進みます。昼は行宮で伝統文化を体験し、夜は城郭を背にした公演を楽しめます。'
  zh-Hans:
    name: 水原华城文化节
    description: '1795年，正祖为祭拜父亲的陵墓、庆贺母亲的花甲，进行了为期八天的水原之行。详记此行的王室文献，就是这个节日的脚本。韩国规模最大的王室仪仗带着骏马、旗帜和乐队，走过世界遗产华城。白天可在行宫体验传统文化，夜里则以城墙为背景欣赏演出。'
  es:
    name: Festival Cultural Hwaseong de Suwon
    description: En 1795, el rey Jeongjo hizo un viaje de ocho días a Suwon para visitar la tumba de su padre y celebrar los sesenta años de su madre. Su minuciosa crónica es el guion de esta fiesta. El mayor cortejo real de Corea lleva caballos, estandartes y músicos a la fortaleza Hwaseong, Patrimonio Mundial. Hay talleres tradicionales en el palacio y espectáculos nocturnos junto a la muralla.
  pt:
    name: Festival Cultural Hwaseong de Suwon
    description: Em 1795, o rei Jeongjo fez uma viagem de oito dias a Suwon para visitar o túmulo do pai e celebrar os sessenta anos da mãe. O minucioso registro da corte é o roteiro desta festa. O maior cortejo real da Coreia leva cavalos, estandartes e músicos à fortaleza Hwaseong, Patrimônio Mundial. Há oficinas tradicionais no palácio e espetáculos noturnos junto à muralha.
  vi:
    name: Lễ hội văn hóa Hwaseong Suwon
    description: Năm 1795, vua Jeongjo có chuyến đi tám ngày tới Suwon để viếng mộ cha và mừng mẹ thọ sáu mươi. Bản ghi chép tỉ mỉ của triều đình chính là kịch bản lễ hội. Đoàn rước hoàng gia lớn nhất Hàn Quốc đưa ngựa, cờ và nhạc công qua thành Hwaseong, Di sản Thế giới. Ban ngày có trải nghiệm truyền thống ở hành cung, ban đêm có biểu diễn bên tường thành.
  th:
    name: เทศกาลวัฒนธรรมฮวาซองแห่งซูวอน
    description: ใน ค.ศ. 1795 พระเจ้าชองโจเสด็จประพาสซูวอนแปดวันเพื่อสักการะสุสานพระบิดาและฉลองพระชนมายุหกสิบพรรษาของพระมารดา บันทึกราชสำนักอันละเอียดคือบทของเทศกาลนี้ ขบวนเสด็จจำลองที่ใหญ่ที่สุดของเกาหลีนำม้า ธง และวงดนตรีผ่านป้อมฮวาซองซึ่งเป็นมรดกโลก กลางวันมีกิจกรรมดั้งเดิมที่วัง กลางคืนมีการแสดงริมกำแพง
  id:
    name: Festival Budaya Hwaseong Suwon
    description: Pada 1795, Raja Jeongjo melawat delapan hari ke Suwon untuk menziarahi makam ayahnya dan merayakan ulang tahun keenam puluh ibunya. Catatan istana yang teliti menjadi naskah festival ini. Arak-arakan kerajaan terbesar di Korea membawa kuda, panji, dan pemusik ke Benteng Hwaseong, situs Warisan Dunia. Siang diisi kegiatan tradisional di istana, dan malam dengan pertunjukan di sisi tembok.
