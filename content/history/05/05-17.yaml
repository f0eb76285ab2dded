- id: 2007-trains-cross-the-dmz
  year: 2007
  calendar: gregorian
  placeIds: [tour-127548]
  source:
    dataset: enwiki-day-page
    reference: '05-17'
  texts:
    ko:
      title: 군사분계선을 넘은 열차
      summary: 남과 북의 열차가 시험 운행으로 한국전쟁 뒤 처음 비무장지대를 지났습니다. 문산을 떠난 경의선 열차는 임진각에서 바라보이는 철교로 임진강을 건너 개성에 닿았습니다.
    en:
      title: Trains cross the Demilitarized Zone
      summary: In a trial run, trains from South and North crossed the Demilitarized Zone for the first time since the Korean War. The northbound train to Gaeseong passed over the Imjin River on the railway bridge that you can see from Imjingak.
    ja:
      title: 列車が軍事境界線を越える
      summary: 南北の列車が試験運行で、朝鮮戦争後初めて非武装地帯を通過しました。開城へ向かう列車は、臨津閣から見える鉄橋で臨津江を渡りました。
    zh-Hans:
      title: 列车穿越军事分界线
      summary: 韩朝双方的列车在试运行中，于朝鲜战争后首次穿越非军事区。北上开城的列车经由在临津阁就能望见的铁桥驶过临津江。
    es:
      title: Los trenes cruzan la Zona Desmilitarizada
      summary: En un viaje de prueba, trenes del Sur y del Norte cruzaron la Zona Desmilitarizada por primera vez desde la guerra de Corea. El que iba a Gaeseong pasó el río Imjin por el puente ferroviario que se ve desde Imjingak.
    pt:
      title: Trens cruzam a Zona Desmilitarizada
      summary: Numa viagem de teste, trens do Sul e do Norte cruzaram a Zona Desmilitarizada pela primeira vez desde a Guerra da Coreia. O que seguia para Gaeseong atravessou o rio Imjin pela ponte ferroviária que se vê de Imjingak.
    vi:
      title: Tàu hỏa vượt Khu phi quân sự
      summary: Trong chuyến chạy thử, tàu của hai miền lần đầu đi qua Khu phi quân sự kể từ Chiến tranh Triều Tiên. Đoàn tàu lên Gaeseong vượt sông Imjin trên cây cầu đường sắt có thể nhìn thấy từ Imjingak.
    th:
      title: รถไฟข้ามเขตปลอดทหาร
      summary: ในการทดลองเดินรถ รถไฟจากเกาหลีใต้และเหนือข้ามเขตปลอดทหารเป็นครั้งแรกนับแต่สงครามเกาหลี ขบวนที่มุ่งสู่แคซองข้ามแม่น้ำอิมจินบนสะพานรถไฟที่มองเห็นได้จากอิมจินกัก
    id:
      title: Kereta melintasi Zona Demiliterisasi
      summary: Dalam uji coba, kereta dari Selatan dan Utara melintasi Zona Demiliterisasi untuk pertama kalinya sejak Perang Korea. Kereta menuju Gaeseong menyeberangi Sungai Imjin lewat jembatan rel yang terlihat dari Imjingak.
