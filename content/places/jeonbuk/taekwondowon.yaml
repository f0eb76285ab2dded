id: tour-1904335
region: jeonbuk
lat: 36.009308
lng: 127.778657
address: 전북특별자치도 무주군 설천면 무설로 1482
importance: 2
category: culture
placeType: experience
isTop100: true
texts:
  ko:
    name: 태권도원
    description: 태권도는 광복 뒤 한국의 여러 도장에서 틀을 갖추어 2000년 올림픽 정식 종목이 되었습니다. 2014년 무주의 산골짜기에 문을 연 이곳은 경기장과 수련 시설, 박물관을 한데 모은 공간으로, 세계 각지의 수련생이 찾아옵니다. 도복을 입어 본 적이 없어도 즐길 수 있습니다. 도착하면 먼저 공중 발차기와 격파가 펼쳐지는 시범 공연 일정을 확인하고, 체험관에서 기본 동작을 따라 해 보시기 바랍니다. 모노레일로 전망대에 오르면 겹겹의 산줄기가 펼쳐집니다.
  en:
    name: Taekwondowon
    description: Taekwondo took shape in Korean martial arts schools after 1945 and became a full Olympic sport in 2000. This campus, opened in a Muju mountain valley in 2014, brings together an arena, training halls and a museum, drawing practitioners from around the world. You need no experience to enjoy it. On arrival, check the schedule for the demonstration of flying kicks and board breaking, then try basic moves in the experience hall. A monorail climbs to a lookout over ridge upon ridge of mountains.
  ja:
    name: テコンドー園
    description: テコンドーは1945年以降に韓国の道場で形を整え、2000年にオリンピックの正式種目になりました。2014年に茂朱の山あいに開かれたこの施設には、競技場、道場、博物館が集まり、世界中から修練者が訪れます。経験がなくても楽しめます。着いたらまず、跳び蹴りや板割りを披露する演武の予定を確かめ、体験館で基本の動きに挑戦してみてください。モノレールで展望台に上ると、幾重にも連なる山並みが広がります。
  zh-Hans:
    name: 跆拳道园
    description: 跆拳道于1945年之后在韩国的各家武馆中逐渐成形，2000年成为奥运会正式项目。这座园区2014年在茂朱的山谷中开放，集竞技场、训练馆和博物馆于一处，吸引着世界各地的习练者。没有基础也能玩得尽兴。到达后请先查看示范表演的场次，欣赏腾空踢和击破木板，再到体验馆试试基本动作。乘单轨车登上观景台，眼前便是层层叠叠的山岭。
  es:
    name: Parque Taekwondowon
    description: El taekwondo tomó forma en las escuelas coreanas de artes marciales después de 1945 y es deporte olímpico oficial desde 2000. Este recinto, abierto en 2014 en un valle de Muju, reúne estadio, salas de entrenamiento y museo, y atrae a practicantes de todo el mundo. No hace falta experiencia para disfrutarlo. Al llegar, consulte el horario de la exhibición de patadas voladoras y rompimiento de tablas, y pruebe después los movimientos básicos en la sala interactiva. Un monorraíl sube a un mirador sobre sierras y más sierras.
  pt:
    name: Parque Taekwondowon
    description: O taekwondo tomou forma nas escolas coreanas de artes marciais depois de 1945 e virou esporte olímpico oficial em 2000. Este complexo, aberto em 2014 em um vale de Muju, reúne arena, salas de treino e museu, e atrai praticantes do mundo inteiro. Não é preciso ter experiência para aproveitar. Ao chegar, confira o horário da demonstração de chutes voadores e quebra de tábuas, e depois tente os movimentos básicos na sala interativa. Um monotrilho sobe a um mirante com serras a perder de vista.
  vi:
    name: Công viên Taekwondowon
    description: Taekwondo định hình trong các võ đường Hàn Quốc sau năm 1945 và trở thành môn Olympic chính thức năm 2000. Khu phức hợp mở cửa năm 2014 trong thung lũng Muju này có nhà thi đấu, phòng tập và bảo tàng, thu hút võ sinh khắp thế giới. Bạn không cần từng học võ mới thấy thú vị. Khi đến, hãy xem lịch biểu diễn đá bay và công phá ván, rồi thử các động tác cơ bản ở nhà trải nghiệm. Tàu một ray đưa bạn lên đài quan sát nhìn ra núi non trùng điệp.
  th:
    name: อุทยานเทควันโดวอน
    description: เทควันโดก่อรูปขึ้นในสำนักศิลปะการต่อสู้ของเกาหลีหลัง ค.ศ. 1945 และเป็นกีฬาโอลิมปิกอย่างเป็นทางการใน ค.ศ. 2000 อุทยานซึ่งเปิดในหุบเขามูจูเมื่อ ค.ศ. 2014 นี้รวมสนามแข่ง โรงฝึก และพิพิธภัณฑ์ไว้ด้วยกัน มีผู้ฝึกจากทั่วโลกมาเยือน แม้ไม่เคยเรียนก็สนุกได้ เมื่อมาถึงให้ดูรอบสาธิตการกระโดดเตะและทำลายแผ่นไม้ แล้วลองท่าพื้นฐานในอาคารกิจกรรม มีรถรางเดี่ยวขึ้นสู่จุดชมวิวที่เห็นทิวเขาซ้อนกันหลายชั้น
  id:
    name: Taman Taekwondowon
    description: Taekwondo terbentuk di perguruan bela diri Korea setelah 1945 dan menjadi cabang resmi Olimpiade pada 2000. Kompleks yang dibuka di lembah Muju pada 2014 ini menyatukan arena, balai latihan, dan museum, serta didatangi praktisi dari seluruh dunia. Anda tidak perlu berpengalaman untuk menikmatinya. Setibanya, periksa jadwal peragaan tendangan melayang dan pemecahan papan, lalu cobalah gerakan dasar di gedung interaktif. Monorel naik ke gardu pandang yang menghadap pegunungan berlapis-lapis.
