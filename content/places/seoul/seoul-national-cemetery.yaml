id: tour-126521
region: seoul
lat: 37.501302
lng: 126.973235
address: 서울특별시 동작구 현충로 210
importance: 2
category: history
placeType: monument
era: modern
texts:
  ko:
    name: 국립서울현충원
    description: 한강을 내려다보는 산자락에 똑같은 모양의 묘비가 끝없이 줄지어 있습니다. 한국전쟁 전사자를 위해 1955년 국군묘지로 만들었고, 10년 뒤 국립묘지가 되어 독립운동가와 경찰관, 전직 대통령들도 이곳에 잠들었습니다. 중앙의 현충탑 안에는 끝내 유해를 찾지 못한 약 10만 명의 이름이 위패로 모셔져 있습니다. 해마다 6월 6일 현충일에는 추념식이 열립니다. 봄이면 수양벚꽃을 보러 오는 사람도 많지만, 유가족이 찾는 곳이니 조용히 걸어 주십시오.
  en:
    name: Seoul National Cemetery
    description: Identical headstones climb in rows across these slopes above the Han River. Established in 1955 for soldiers killed in the Korean War, the grounds became a national cemetery ten years later, and also hold independence activists, police officers and former presidents. Inside the central memorial tower, tablets name around a hundred thousand people whose remains were never found. The nation remembers them on Memorial Day, June 6. Weeping cherry trees draw many visitors in spring, but families come here to grieve, so please walk quietly.
  ja:
    name: 国立ソウル顕忠院
    description: 漢江を見下ろす斜面に、同じ形の墓碑がどこまでも並びます。朝鮮戦争の戦死者のために1955年に設けられ、10年後に国立墓地となり、独立運動家や警察官、元大統領も眠っています。中央の顕忠塔の内部には、遺骨が見つからなかった約10万人の名を記した位牌が納められています。毎年6月6日の顕忠日には、国を挙げて追悼します。春はしだれ桜を目当てに訪れる人も多いのですが、遺族が祈る場所ですので静かにお歩きください。
  zh-Hans:
    name: 国立首尔显忠院
    description: 俯瞰汉江的山坡上，形制相同的墓碑一排排延伸开去。这里于1955年为朝鲜战争的阵亡军人而设，十年后成为国立墓地，也安葬着独立运动人士、警察和前总统。中央的显忠塔内，牌位上记着约十万名始终未能寻回遗骸者的姓名。每年6月6日显忠日，全国都会悼念他们。春天的垂枝樱吸引许多游人，但这里也是遗属凭吊亲人的地方，请安静行走。
  es:
    name: Cementerio Nacional de Seúl
    description: 'Hileras de lápidas idénticas suben por estas laderas sobre el río Han. Creado en 1955 para los soldados muertos en la guerra de Corea, pasó a ser cementerio nacional diez años después y acoge también a independentistas, policías y expresidentes. Dentro de la torre conmemorativa central, unas tablillas nombran a cerca de cien mil personas cuyos restos nunca se hallaron. El país las recuerda el 6 de junio, Día de los Caídos. Los cerezos llorones atraen a muchos visitantes en primavera, pero aquí vienen familias en duelo: camine en silencio.'
  pt:
    name: Cemitério Nacional de Seul
    description: 'Fileiras de lápides idênticas sobem por estas encostas acima do rio Han. Criado em 1955 para os soldados mortos na Guerra da Coreia, tornou-se cemitério nacional dez anos depois e abriga também ativistas da independência, policiais e ex-presidentes. Dentro da torre memorial central, placas trazem os nomes de cerca de cem mil pessoas cujos restos nunca foram encontrados. O país as homenageia em 6 de junho, o Dia da Memória. As cerejeiras pendentes atraem muitos visitantes na primavera, mas famílias vêm aqui em luto: caminhe em silêncio.'
  vi:
    name: Nghĩa trang Quốc gia Seoul
    description: Những hàng bia giống hệt nhau trải khắp sườn đồi nhìn xuống sông Hàn. Được lập năm 1955 cho binh sĩ tử trận trong Chiến tranh Triều Tiên, mười năm sau nơi đây thành nghĩa trang quốc gia, an táng cả các nhà hoạt động độc lập, cảnh sát và cựu tổng thống. Trong tháp tưởng niệm trung tâm, bài vị ghi tên khoảng một trăm nghìn người không tìm thấy hài cốt. Cả nước tưởng nhớ họ vào ngày 6 tháng 6. Mùa xuân, anh đào rủ thu hút nhiều khách, nhưng đây là nơi thân nhân đến viếng, xin đi lại nhẹ nhàng.
  th:
    name: สุสานแห่งชาติโซล
    description: ป้ายหลุมศพรูปทรงเดียวกันเรียงเป็นแถวบนลาดเขาเหนือแม่น้ำฮัน สุสานตั้งขึ้นใน ค.ศ. 1955 สำหรับทหารที่เสียชีวิตในสงครามเกาหลี สิบปีต่อมาจึงเป็นสุสานแห่งชาติ และฝังนักต่อสู้เพื่อเอกราช ตำรวจ และอดีตประธานาธิบดีด้วย ภายในหออนุสรณ์กลางมีป้ายชื่อผู้ที่ไม่พบร่างราวหนึ่งแสนคน ทั้งประเทศรำลึกถึงพวกเขาในวันที่ 6 มิถุนายน ฤดูใบไม้ผลิมีคนมาชมซากุระกิ่งย้อยจำนวนมาก แต่ที่นี่เป็นที่ไว้อาลัยของครอบครัว โปรดเดินอย่างสงบ
  id:
    name: Taman Makam Nasional Seoul
    description: Nisan-nisan seragam berbaris di lereng di atas Sungai Han ini. Didirikan pada 1955 bagi prajurit yang gugur dalam Perang Korea, tempat ini menjadi makam nasional sepuluh tahun kemudian dan juga menampung pejuang kemerdekaan, polisi, serta mantan presiden. Di dalam menara peringatan, papan arwah memuat nama sekitar seratus ribu orang yang jasadnya tak pernah ditemukan. Negara mengenang mereka setiap 6 Juni. Sakura menjuntai menarik banyak pengunjung pada musim semi, tetapi keluarga datang untuk berziarah, jadi berjalanlah dengan tenang.
