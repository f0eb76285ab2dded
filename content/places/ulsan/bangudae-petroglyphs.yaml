id: tour-128184
region: ulsan
lat: 35.6039
lng: 129.1784
address: 울산광역시 울주군 언양읍 대곡리
importance: 3
category: history
placeType: historic-site
designation: national-treasure
era: prehistoric
worldHeritageId: 1740
petPolicy: partial
texts:
  ko:
    name: 반구대 암각화
    description: 개울 건너 매끈한 바위 면에 신석기 시대부터 사람들이 쪼아 새긴 그림이 있습니다. 너비 10미터쯤 되는 면에 호랑이와 사슴, 거북 등 수백 점이 모여 있는데, 주인공은 고래입니다. 새끼를 업은 어미, 작살을 맞은 고래, 여럿이 탄 배가 보여 세계에서 가장 오래된 고래잡이 기록의 하나로 꼽힙니다. 1971년에 학계에 알려졌고 2025년 세계유산이 되었습니다. 선이 얕으니 망원경을 이용하십시오. 큰비 뒤에는 물에 잠기기도 합니다.
  en:
    name: Bangudae Petroglyphs
    description: Across the stream is a smooth rock face that people began carving in the Neolithic period. Hundreds of figures crowd a panel some ten metres wide, including tigers, deer and turtles, but whales dominate. A mother carrying her calf, a harpooned animal and boats full of hunters make this one of the world's oldest records of whaling. Researchers found it in 1971, and it became World Heritage in 2025. The lines are shallow, so use the telescopes. After heavy rain, the rock may be underwater.
  ja:
    name: 盤亀台岩刻画
    description: 川向こうの滑らかな岩肌に、新石器時代から人々が刻んだ絵があります。幅10メートルほどの面に虎や鹿、亀など数百点が集まっていますが、主役は鯨です。子を背負う母鯨、銛を打たれた鯨、大勢が乗った舟が見え、世界最古級の捕鯨の記録とされます。1971年に研究者が確認し、2025年に世界遺産になりました。線が浅いので望遠鏡をお使いください。大雨の後は水に沈むこともあります。
  zh-Hans:
    name: 盘龟台岩刻画
    description: 溪流对岸那面光滑的岩壁上，留有人们从新石器时代起凿刻的图画。约十米宽的岩面上聚集着虎、鹿、龟等数百个图像，而主角是鲸。背着幼崽的母鲸、中了鱼叉的鲸和坐满猎手的船，使这里成为世界上最古老的捕鲸记录之一。岩画于1971年被学者发现，2025年列入世界遗产。刻痕较浅，请借助望远镜观看。大雨过后，岩壁有时会没入水中。
  es:
    name: Petroglifos de Bangudae
    description: Al otro lado del arroyo hay una pared lisa que empezó a grabarse en el Neolítico. Cientos de figuras llenan un panel de unos diez metros, con tigres, ciervos y tortugas, aunque dominan las ballenas. Una madre con su cría, un animal arponeado y barcas llenas de cazadores componen uno de los testimonios balleneros más antiguos del mundo. Los investigadores lo hallaron en 1971 y es Patrimonio Mundial desde 2025. Los trazos son tenues, así que use los telescopios. Tras lluvias fuertes, la roca puede quedar sumergida.
  pt:
    name: Petróglifos de Bangudae
    description: Do outro lado do riacho há um paredão liso que começou a ser gravado no Neolítico. Centenas de figuras enchem um painel de uns dez metros, com tigres, cervos e tartarugas, mas as baleias dominam. Uma mãe com o filhote, um animal arpoado e barcos cheios de caçadores formam um dos registros de caça à baleia mais antigos do mundo. Pesquisadores o encontraram em 1971, e ele virou Patrimônio Mundial em 2025. Os traços são rasos, então use as lunetas. Após chuvas fortes, a rocha pode ficar submersa.
  vi:
    name: Tranh khắc đá Bangudae
    description: Bên kia suối là vách đá nhẵn được con người chạm khắc từ thời đồ đá mới. Hàng trăm hình chen nhau trên mặt đá rộng chừng mười mét, có hổ, hươu, rùa, nhưng nổi bật nhất là cá voi. Cảnh cá mẹ cõng con, một cá voi khác trúng lao và thuyền đầy thợ săn khiến đây là một trong những ghi chép săn cá voi cổ nhất thế giới. Di tích được giới nghiên cứu tìm thấy năm 1971 và thành Di sản Thế giới năm 2025. Nét khắc nông nên hãy dùng ống nhòm. Sau mưa lớn, vách đá có thể bị ngập.
  th:
    name: ภาพสลักหินพันกูแด
    description: อีกฝั่งของลำธารมีผาหินเรียบที่ผู้คนเริ่มสลักภาพไว้ตั้งแต่ยุคหินใหม่ บนผนังกว้างราวสิบเมตรมีภาพหลายร้อยภาพ ทั้งเสือ กวาง และเต่า แต่ตัวเอกคือวาฬ ภาพแม่วาฬแบกลูก วาฬต้องฉมวก และเรือที่เต็มไปด้วยนักล่า ทำให้ที่นี่เป็นบันทึกการล่าวาฬที่เก่าแก่ที่สุดแห่งหนึ่งของโลก นักวิจัยพบภาพใน ค.ศ. 1971 และได้เป็นมรดกโลกใน ค.ศ. 2025 รอยสลักตื้นจึงควรใช้กล้องส่องทางไกล หลังฝนตกหนักผาหินอาจจมอยู่ใต้น้ำ
  id:
    name: Petroglif Bangudae
    description: Di seberang sungai ada dinding batu licin yang mulai dipahat pada zaman Neolitikum. Ratusan gambar memenuhi bidang selebar kira-kira sepuluh meter, termasuk harimau, rusa, dan penyu, tetapi paus paling menonjol. Induk yang menggendong anaknya, paus tertombak, dan perahu penuh pemburu menjadikannya salah satu catatan perburuan paus tertua di dunia. Peneliti menemukannya pada 1971, dan situs ini menjadi Warisan Dunia pada 2025. Guratannya dangkal, jadi gunakan teropong. Setelah hujan lebat, batunya bisa terendam.
