id: tour-127938
region: gyeongnam
lat: 34.876418
lng: 128.625395
address: 경상남도 거제시 계룡로 61
importance: 2
category: history
placeType: historic-site
designation: provincial-heritage
era: modern
closedWeekdays: [tuesday]
texts:
  ko:
    name: 거제도 포로수용소 유적공원
    description: 한국전쟁 때 이 일대 골짜기에는 북한군과 중국군 포로가 많게는 17만 3천 명이나 수용되었습니다. 철조망 안에서도 전쟁은 이어졌습니다. 송환을 바라는 포로와 거부하는 포로가 갈라져 서로 목숨을 빼앗았고, 경비 병력과의 충돌로도 희생자가 났습니다. 1952년 5월에는 포로들이 수용소장인 미군 도드 준장을 붙잡기까지 했습니다. 수용소는 1953년 휴전 뒤 문을 닫았습니다. 재현한 막사를 둘러본 다음, 당시 건물의 벽이 실제로 남아 있는 유적지도 찾아보십시오.
  en:
    name: Geoje Prisoner of War Camp Historic Park
    description: During the Korean War, these valleys held as many as 173,000 North Korean and Chinese prisoners, and the conflict continued behind the wire. Those who wanted repatriation and those who refused it fought deadly battles, and others died in clashes with guards. In May 1952, prisoners even seized the American commandant, Brigadier General Francis Dodd. The camp closed after the 1953 armistice. Reconstructed tents and barracks show daily life, but look also for the roofless walls, which are real remains of the original compound.
  ja:
    name: 巨済島捕虜収容所遺跡公園
    description: 朝鮮戦争中、この一帯の谷には北朝鮮軍と中国軍の捕虜が最大17万3000人収容されました。鉄条網の内側でも戦いは続きました。送還を望む捕虜と拒む捕虜が分かれて殺し合い、警備部隊との衝突でも死者が出ました。1952年5月には、捕虜が所長である米軍のドッド准将を拘束する事件まで起きています。収容所は1953年の休戦後に閉鎖されました。再現された宿舎を見た後は、当時の建物の壁が実際に残る一角も訪ねてください。
  zh-Hans:
    name: 巨济岛战俘营遗址公园
    description: 朝鲜战争期间，这一带的山谷里最多关押过17.3万名朝鲜和中国战俘，铁丝网内的冲突也从未停止。要求遣返与拒绝遣返的战俘彼此对立，酿成流血事件，也有人死于同看守部队的冲突。1952年5月，战俘甚至扣押了战俘营长官、美军准将杜德。1953年停战后，战俘营关闭。复原的帐篷和营房再现了当年的生活，而那些没有屋顶的残墙才是真正的遗迹，请不要错过。
  es:
    name: Parque Histórico del Campo de Prisioneros de Geoje
    description: Durante la guerra de Corea, estos valles llegaron a albergar a 173 mil prisioneros norcoreanos y chinos, y el conflicto siguió tras las alambradas. Quienes querían la repatriación y quienes la rechazaban lucharon a muerte, y otros cayeron en choques con los guardias. En mayo de 1952, los presos capturaron incluso al comandante estadounidense, el general Francis Dodd. El campo cerró tras el armisticio de 1953. Las tiendas y los barracones reconstruidos muestran la vida diaria, pero busque también los muros sin techo, restos auténticos del recinto.
  pt:
    name: Parque Histórico do Campo de Prisioneiros de Geoje
    description: Durante a Guerra da Coreia, estes vales chegaram a abrigar 173 mil prisioneiros norte-coreanos e chineses, e o conflito continuou atrás do arame farpado. Os que queriam a repatriação e os que a recusavam travaram lutas mortais, e outros morreram em choques com os guardas. Em maio de 1952, os presos capturaram até o comandante americano, o general Francis Dodd. O campo fechou após o armistício de 1953. Tendas e alojamentos reconstruídos mostram o cotidiano, mas procure também as paredes sem teto, vestígios autênticos do complexo.
  vi:
    name: Công viên Di tích Trại tù binh Geoje
    description: Trong Chiến tranh Triều Tiên, các thung lũng này có lúc giam tới 173.000 tù binh Triều Tiên và Trung Quốc, và xung đột vẫn tiếp diễn sau hàng rào thép gai. Phe muốn hồi hương và phe từ chối đã sát hại lẫn nhau, nhiều người khác chết khi đụng độ lính canh. Tháng 5 năm 1952, tù binh còn bắt giữ chỉ huy trại, chuẩn tướng Mỹ Francis Dodd. Trại đóng cửa sau hiệp định đình chiến năm 1953. Lều và lán phục dựng tái hiện đời sống thường ngày, còn những bức tường mất mái là dấu tích thật của trại.
  th:
    name: อุทยานประวัติศาสตร์ค่ายเชลยศึกคอเจ
    description: ในสงครามเกาหลี หุบเขาแถบนี้เคยคุมขังเชลยเกาหลีเหนือและจีนมากถึง 173,000 คน และการสู้รบยังดำเนินต่อหลังลวดหนาม ฝ่ายที่ต้องการกลับประเทศกับฝ่ายที่ปฏิเสธต่อสู้กันถึงชีวิต และมีผู้ตายจากการปะทะกับผู้คุมด้วย เดือนพฤษภาคม ค.ศ. 1952 เชลยถึงกับจับตัวนายพลฟรานซิส ดอดด์ ผู้บัญชาการค่ายชาวอเมริกัน ค่ายปิดลงหลังการสงบศึก ค.ศ. 1953 เต็นท์และโรงนอนจำลองแสดงชีวิตประจำวัน ส่วนกำแพงไร้หลังคาคือซากจริงของค่ายที่ควรแวะดู
  id:
    name: Taman Bersejarah Kamp Tawanan Perang Geoje
    description: Selama Perang Korea, lembah-lembah ini menampung hingga 173.000 tawanan Korea Utara dan Tiongkok, dan pertikaian berlanjut di balik kawat berduri. Mereka yang ingin dipulangkan dan yang menolak saling membunuh, sementara yang lain tewas dalam bentrokan dengan penjaga. Pada Mei 1952, tawanan bahkan menyandera komandan kamp asal Amerika, Brigadir Jenderal Francis Dodd. Kamp ditutup setelah gencatan senjata 1953. Tenda dan barak tiruan memperlihatkan keseharian, tetapi carilah juga dinding tanpa atap, sisa asli kompleks ini.
