- id: 1952-battle-of-white-horse-hill
  year: 1952
  calendar: gregorian
  placeIds: [tour-731587]
  source:
    dataset: kowiki-article
    reference: 백마고지 전투
  texts:
    ko:
      title: 백마고지 전투가 시작되다
      summary: 중국군이 철원 평야를 굽어보는 고지를 공격했고, 국군 제9사단은 열흘의 공방 끝에 이를 지켜 냈습니다. 고지가 바라보이는 언덕에 전사자들을 기리는 위령비가 서 있습니다.
    en:
      title: The Battle of White Horse Hill begins
      summary: Chinese forces attacked a hill commanding the Cheorwon plain, and South Korea's Ninth Division held it after ten days of costly fighting. A memorial to the dead stands on a rise within sight of the ridge.
    ja:
      title: 白馬高地の戦いが始まる
      summary: 中国軍が鉄原平野を見下ろす高地を攻撃し、韓国軍第9師団は多くの犠牲を出した十日間の攻防の末に守り抜きました。高地を望む丘に、戦死者の慰霊碑が立っています。
    zh-Hans:
      title: 白马高地战役打响
      summary: 中国人民志愿军进攻俯瞰铁原平原的高地，韩军第9师激战十天后守住阵地。能望见高地的山丘上立有阵亡者慰灵碑。
    es:
      title: Empieza la batalla del Caballo Blanco
      summary: Fuerzas chinas atacaron una colina sobre la llanura de Cheorwon, que la Novena División surcoreana retuvo tras diez días de cruenta lucha. Un monumento a los caídos se alza en una loma, a la vista de la cresta.
    pt:
      title: Começa a Batalha do Cavalo Branco
      summary: Forças chinesas atacaram uma colina sobre a planície de Cheorwon, mantida pela Nona Divisão sul-coreana após dez dias de luta sangrenta. Um monumento aos mortos fica numa elevação à vista da crista.
    vi:
      title: Trận đồi Bạch Mã bắt đầu
      summary: Quân Trung Quốc tấn công ngọn đồi khống chế đồng bằng Cheorwon, và Sư đoàn 9 Hàn Quốc giữ được sau mười ngày giao tranh đẫm máu. Bia tưởng niệm tử sĩ đứng trên gò nhìn sang ngọn đồi.
    th:
      title: ศึกเนินม้าขาวเริ่มขึ้น
      summary: ทัพจีนโจมตีเนินเหนือที่ราบชอรวอน และกองพลที่ 9 ของเกาหลีใต้รักษาไว้ได้หลังรบสิบวันและสูญเสียอย่างหนัก อนุสาวรีย์ผู้เสียชีวิตตั้งอยู่บนที่สูงซึ่งมองเห็นเนินนั้น
    id:
      title: Pertempuran Bukit Kuda Putih dimulai
      summary: Pasukan Tiongkok menyerang bukit di atas dataran Cheorwon, dan Divisi Kesembilan Korea Selatan mempertahankannya setelah sepuluh hari pertempuran berdarah. Tugu bagi yang gugur berdiri di tanah tinggi yang menghadap bukit itu.
