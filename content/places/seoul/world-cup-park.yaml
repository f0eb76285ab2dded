id: tour-128021
region: seoul
lat: 37.563527
lng: 126.898437
address: 서울특별시 마포구 월드컵로 243-60
importance: 2
category: nature
placeType: park
era: modern
petPolicy: partial
texts:
  ko:
    name: 월드컵공원
    description: 눈앞의 평평한 두 언덕은 자연이 만든 산이 아닙니다. 꽃이 많던 섬 난지도에 1978년부터 15년 동안 서울의 쓰레기를 쌓아 생긴 것입니다. 매립지를 흙으로 덮고 나무를 심어 2002년 월드컵에 맞춰 다섯 개의 공원으로 열었습니다. 경기장 앞 평화의공원에는 넓은 연못이 있고, 하늘공원은 가을이면 억새로 뒤덮입니다. 해 질 무렵에는 노을공원에 올라 한강을 내려다보십시오. 풀밭 사이의 관은 지금도 땅속에서 나오는 가스를 모읍니다.
  en:
    name: World Cup Park
    description: The two flat-topped hills here are not natural. They are fifteen years of Seoul's rubbish, piled from 1978 on Nanjido, once an island of flowers. The landfill was sealed, planted and reopened as five parks in time for the 2002 World Cup. Peace Park, facing the stadium, has a broad pond, while Haneul Park turns silver with plumed grass in autumn. Climb Noeul Park at sunset for the view over the Han River, and notice the pipes that still collect gas from below.
  ja:
    name: ワールドカップ公園
    description: 目の前の平らな二つの丘は、自然の山ではありません。花の島だった蘭芝島に、1978年から15年間ソウルのごみを積み上げてできたものです。埋立地を土で覆って木を植え、2002年のワールドカップに合わせて五つの公園として開きました。競技場の前の平和の公園には広い池があり、ハヌル公園は秋になるとススキに覆われます。夕暮れにはノウル公園に上って漢江を眺めてみてください。草地の間に見える管は、今も地中から出るガスを集めています。
  zh-Hans:
    name: 世界杯公园
    description: 眼前这两座平顶山丘并非天然形成。兰芝岛原是鲜花遍地的小岛，从1978年起堆放了首尔十五年的垃圾，才有了它们。填埋场经过覆土植树，赶在2002年世界杯前建成五座公园。体育场前的和平公园有一片开阔的池塘，蓝天公园每到秋天便铺满银色的芒草。傍晚可以登上彩霞公园俯瞰汉江。草地间的管道至今仍在收集地下产生的气体。
  es:
    name: Parque de la Copa del Mundo
    description: Estas dos colinas de cima plana no son naturales. Son quince años de basura de Seúl, amontonada desde 1978 en Nanjido, antes una isla de flores. El vertedero se selló, se plantó y reabrió como cinco parques a tiempo para el Mundial de 2002. El Parque de la Paz, frente al estadio, tiene un amplio estanque, y el Parque Haneul se cubre de espigas plateadas en otoño. Suba al Parque Noeul al atardecer para ver el río Han y fíjese en los tubos que aún recogen gas del subsuelo.
  pt:
    name: Parque da Copa do Mundo
    description: Estas duas colinas de topo plano não são naturais. São quinze anos de lixo de Seul, empilhado a partir de 1978 em Nanjido, antes uma ilha de flores. O aterro foi selado, arborizado e reaberto como cinco parques a tempo da Copa de 2002. O Parque da Paz, diante do estádio, tem um lago amplo, e o Parque Haneul se cobre de capim prateado no outono. Suba ao Parque Noeul ao pôr do sol para ver o rio Han e repare nos tubos que ainda captam gás do subsolo.
  vi:
    name: Công viên World Cup
    description: Hai ngọn đồi đỉnh bằng ở đây không phải do tự nhiên tạo nên. Đó là rác của Seoul chất suốt mười lăm năm kể từ 1978 trên Nanjido, vốn là một đảo hoa. Bãi rác được phủ kín, trồng cây và mở cửa thành năm công viên kịp World Cup 2002. Công viên Hòa Bình trước sân vận động có hồ rộng, còn Công viên Haneul phủ trắng cỏ lau vào mùa thu. Hãy lên Công viên Noeul lúc hoàng hôn để ngắm sông Hàn, và để ý những đường ống vẫn thu khí từ lòng đất.
  th:
    name: สวนเวิลด์คัพ
    description: เนินเขายอดราบสองลูกนี้ไม่ได้เกิดตามธรรมชาติ แต่เป็นขยะของกรุงโซลที่กองสะสมสิบห้าปีตั้งแต่ ค.ศ. 1978 บนนันจีโดซึ่งเคยเป็นเกาะดอกไม้ บ่อขยะถูกปิดคลุม ปลูกต้นไม้ และเปิดเป็นสวนห้าแห่งทันฟุตบอลโลก ค.ศ. 2002 สวนสันติภาพหน้าสนามกีฬามีสระกว้าง ส่วนสวนฮานึลเต็มไปด้วยดอกหญ้าสีเงินในฤดูใบไม้ร่วง ยามอาทิตย์ตกลองขึ้นสวนโนอึลไปชมแม่น้ำฮัน และสังเกตท่อที่ยังเก็บก๊าซจากใต้ดิน
  id:
    name: Taman Piala Dunia
    description: Dua bukit berpuncak datar ini bukan bentukan alam. Keduanya adalah sampah Seoul selama lima belas tahun, yang ditimbun sejak 1978 di Nanjido, dahulu pulau penuh bunga. Tempat pembuangan itu ditutup, ditanami, dan dibuka sebagai lima taman menjelang Piala Dunia 2002. Taman Perdamaian di depan stadion memiliki kolam luas, sedangkan Taman Haneul diselimuti ilalang keperakan pada musim gugur. Naiklah ke Taman Noeul saat senja untuk memandang Sungai Han, dan perhatikan pipa yang masih menampung gas dari bawah tanah.
