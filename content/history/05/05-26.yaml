- id: 2009-jingwansa-flag-found
  year: 2009
  calendar: gregorian
  placeIds: [tour-127220]
  source:
    dataset: khs
    reference: '1121121420000'
  texts:
    ko:
      title: 진관사 벽 속에서 나온 태극기
      summary: 북한산 자락의 진관사에서 칠성각을 수리하던 중, 벽 속에 숨겨 둔 태극기와 1919년의 독립운동 신문들이 발견되었습니다. 일장기 위에 먹으로 태극과 사괘를 덧그린 이 깃발은 2021년 보물로 지정되었습니다.
    en:
      title: A flag is found in a temple wall
      summary: Repairs at Jingwansa Temple, at the foot of Bukhansan, uncovered a Korean flag hidden in a wall with independence newspapers from 1919. Made by painting in ink over a Japanese flag, it was designated a Treasure in 2021.
    ja:
      title: 津寛寺の壁から見つかった太極旗
      summary: 北漢山のふもとの津寛寺でお堂を修理していたところ、壁の中に隠された太極旗と1919年の独立運動の新聞が見つかりました。日章旗の上に墨で太極と四卦を描き重ねたこの旗は、2021年に宝物に指定されました。
    zh-Hans:
      title: 津宽寺墙中发现太极旗
      summary: 北汉山脚下的津宽寺修缮殿阁时，发现了藏在墙中的一面太极旗和1919年的独立运动报纸。这面旗是在日本国旗上用墨改绘而成的，2021年被指定为宝物。
    es:
      title: Una bandera en el muro de un templo
      summary: Unas obras en el Templo Jingwansa, al pie de Bukhansan, sacaron a la luz una bandera coreana oculta en un muro junto con periódicos independentistas de 1919. Pintada con tinta sobre una bandera japonesa, fue declarada Tesoro en 2021.
    pt:
      title: Uma bandeira na parede de um templo
      summary: Uma reforma no Templo Jingwansa, ao pé do Bukhansan, revelou uma bandeira coreana escondida na parede com jornais independentistas de 1919. Pintada a nanquim sobre uma bandeira japonesa, ela foi declarada Tesouro em 2021.
    vi:
      title: Lá cờ trong vách chùa
      summary: Khi tu sửa Chùa Jingwansa dưới chân núi Bukhansan, người ta tìm thấy một lá cờ Thái cực giấu trong vách cùng những tờ báo của phong trào độc lập năm 1919. Được vẽ bằng mực đè lên cờ Nhật, lá cờ được công nhận là Bảo vật năm 2021.
    th:
      title: พบธงชาติในผนังวัด
      summary: ระหว่างซ่อมแซมวัดชินกวันซาที่เชิงเขาพุกฮันซาน มีการพบธงชาติเกาหลีซ่อนอยู่ในผนังพร้อมหนังสือพิมพ์ของขบวนการเอกราชจาก ค.ศ. 1919 ธงผืนนี้วาดด้วยหมึกทับธงญี่ปุ่น และได้รับการขึ้นทะเบียนเป็นสมบัติล้ำค่าใน ค.ศ. 2021
    id:
      title: Bendera ditemukan di dinding kuil
      summary: Perbaikan Kuil Jingwansa di kaki Bukhansan menyingkap bendera Korea yang disembunyikan di dalam dinding bersama surat kabar gerakan kemerdekaan dari tahun 1919. Bendera yang dilukis dengan tinta di atas bendera Jepang ini ditetapkan sebagai Pusaka pada 2021.
