- id: 1917-daejojeon-fire
  year: 1917
  calendar: gregorian
  placeIds: [tour-127642]
  source:
    dataset: annals
    reference: wzc_11011010_001
  texts:
    ko:
      title: 창덕궁 대조전 화재
      summary: 순종 부부가 지내던 창덕궁 대조전에서 불이 나 내전 일대가 잿더미가 되었습니다. 경복궁의 침전을 헐어다 다시 지은 지금의 건물에는 옛 목재와 유리창, 전등이 어우러져 있습니다.
    en:
      title: Fire destroys Changdeokgung's living quarters
      summary: A fire swept through Daejojeon and the other rooms where the former emperor Sunjong lived. They were rebuilt with halls dismantled at Gyeongbokgung, whose old timbers now frame glass windows and electric lamps.
    ja:
      title: 昌徳宮の大造殿が焼失
      summary: 純宗夫妻の住む昌徳宮の大造殿から火が出て、内殿一帯が焼けました。景福宮の寝殿を解体して再建されたため、今の建物には古い木材とガラス窓、電灯が同居しています。
    zh-Hans:
      title: 昌德宫大造殿失火
      summary: 纯宗夫妇居住的昌德宫大造殿起火，内殿一带被烧毁。重建时拆用了景福宫的寝殿，因此如今旧木料与玻璃窗、电灯并存。
    es:
      title: Arden los aposentos de Changdeokgung
      summary: Un incendio arrasó Daejojeon y las estancias del antiguo emperador Sunjong. Se rehicieron con salas desmontadas de Gyeongbokgung, y hoy las viejas maderas conviven con vidrios y lámparas eléctricas.
    pt:
      title: Fogo destrói os aposentos de Changdeokgung
      summary: Um incêndio arrasou Daejojeon e os aposentos do ex-imperador Sunjong. Foram refeitos com salões desmontados de Gyeongbokgung, e hoje madeiras antigas convivem com vidraças e lâmpadas elétricas.
    vi:
      title: Cháy nội điện Changdeokgung
      summary: Hỏa hoạn thiêu rụi Daejojeon và nơi ở của cựu hoàng Sunjong. Khu này được dựng lại bằng các điện dỡ từ Gyeongbokgung, nên nay gỗ cũ đi cùng cửa kính và đèn điện.
    th:
      title: ไฟไหม้ฝ่ายในของชังด็อกกุง
      summary: ไฟเผาตำหนักแทโจจอนและที่ประทับของอดีตจักรพรรดิซุนจง การสร้างใหม่ใช้ตำหนักที่รื้อจากคยองบกกุง ไม้เก่าจึงอยู่ร่วมกับหน้าต่างกระจกและโคมไฟฟ้า
    id:
      title: Kediaman Changdeokgung terbakar
      summary: Api melalap Daejojeon dan kediaman mantan kaisar Sunjong. Bangunan itu didirikan lagi dari balai yang dibongkar di Gyeongbokgung, sehingga kayu tua kini berpadu dengan jendela kaca dan lampu listrik.
