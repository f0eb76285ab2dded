- id: 1951-battle-of-happy-valley
  year: 1951
  calendar: gregorian
  placeIds: [tour-126195]
  source:
    dataset: wikidata
    reference: Q85973240
  texts:
    ko:
      title: 해피 밸리 전투
      summary: 영국군 제29여단이 서울 북쪽에서 아군의 철수를 엄호하며 중국군과 싸우다 큰 피해를 입었습니다. 한국전쟁에서 전사한 영국군 가운데 800여 명이 부산 유엔기념공원에 잠들어 있습니다.
    en:
      title: Battle of Happy Valley
      summary: The British 29th Brigade suffered heavy losses fighting Chinese troops north of Seoul while it covered the allied withdrawal. More than eight hundred of Britain's Korean War dead lie in the United Nations Memorial Cemetery in Busan.
    ja:
      title: ハッピーバレーの戦い
      summary: イギリス軍第29旅団がソウルの北で友軍の撤退を援護し、中国軍と戦って大きな損害を受けました。朝鮮戦争で戦死したイギリス兵のうち800人余りが、釜山の国連記念公園に眠っています。
    zh-Hans:
      title: 欢乐谷战斗
      summary: 英军第29旅在首尔以北掩护友军撤退，与中国军队交战，损失惨重。在朝鲜战争中阵亡的英军官兵有八百余人长眠于釜山联合国纪念公园。
    es:
      title: Batalla de Happy Valley
      summary: La Brigada 29 británica sufrió graves pérdidas frente a las tropas chinas al norte de Seúl mientras cubría la retirada aliada. Más de ochocientos británicos caídos en la guerra de Corea descansan en el Cementerio Conmemorativo de las Naciones Unidas, en Busan.
    pt:
      title: Batalha de Happy Valley
      summary: A 29ª Brigada britânica sofreu pesadas baixas contra tropas chinesas ao norte de Seul enquanto cobria a retirada aliada. Mais de oitocentos britânicos mortos na Guerra da Coreia repousam no Cemitério Memorial das Nações Unidas, em Busan.
    vi:
      title: Trận Happy Valley
      summary: Lữ đoàn 29 của Anh chịu tổn thất nặng khi giao chiến với quân Trung Quốc ở phía bắc Seoul để yểm trợ đồng minh rút lui. Hơn tám trăm lính Anh tử trận trong Chiến tranh Triều Tiên yên nghỉ tại Công viên Tưởng niệm Liên Hợp Quốc ở Busan.
    th:
      title: ยุทธการแฮปปีแวลลีย์
      summary: กองพลน้อยที่ 29 ของอังกฤษสูญเสียอย่างหนักในการรบกับทหารจีนทางเหนือของโซล ขณะคุ้มกันการถอนกำลังของฝ่ายเดียวกัน ทหารอังกฤษกว่าแปดร้อยนายที่เสียชีวิตในสงครามเกาหลีฝังอยู่ที่สุสานอนุสรณ์สหประชาชาติในปูซาน
    id:
      title: Pertempuran Happy Valley
      summary: Brigade ke-29 Inggris menderita kerugian besar melawan pasukan Tiongkok di utara Seoul saat melindungi penarikan mundur sekutunya. Lebih dari delapan ratus prajurit Inggris yang gugur dalam Perang Korea dimakamkan di Taman Makam Peringatan PBB di Busan.
