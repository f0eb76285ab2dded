- id: 1925-palace-silkworm-ceremony
  year: 1925
  calendar: gregorian
  placeIds: [tour-127642]
  source:
    dataset: khs
    reference: '1361104710000'
  texts:
    ko:
      title: 창덕궁의 친잠례
      summary: 왕비가 손수 누에를 쳐서 양잠을 권하던 오랜 의식인 친잠례가 나라를 잃은 뒤에도 창덕궁 후원 주합루에서 열렸습니다. 후원에는 그 전통을 말해 주는 큰 뽕나무가 천연기념물로 남아 있습니다.
    en:
      title: A silkworm ceremony at the palace
      summary: The old rite in which a queen tended silkworms to encourage silk making was held in the rear garden of Changdeokgung, even under colonial rule. A great mulberry tree, now a Natural Monument, survives in the garden as a reminder of the custom.
    ja:
      title: 昌徳宮の親蚕礼
      summary: 王妃が自ら蚕を育てて養蚕を奨励する古くからの儀式が、植民地下でも昌徳宮の後苑で行われました。後苑には、その伝統を物語るクワの大木が天然記念物として残っています。
    zh-Hans:
      title: 昌德宫的亲蚕礼
      summary: 王妃亲自养蚕以劝课蚕桑的古老仪式，在日据时期仍于昌德宫后苑举行。后苑里有一棵列为天然纪念物的大桑树，见证着这一传统。
    es:
      title: Una ceremonia de la seda en palacio
      summary: El antiguo rito en que una reina cuidaba gusanos de seda para fomentar su cría se celebró en el jardín trasero de Changdeokgung, aun bajo dominio colonial. Una gran morera, hoy Monumento Natural, recuerda allí la costumbre.
    pt:
      title: Uma cerimônia da seda no palácio
      summary: O antigo rito em que uma rainha cuidava de bichos-da-seda para incentivar sua criação foi celebrado no jardim dos fundos de Changdeokgung, mesmo sob domínio colonial. Uma grande amoreira, hoje Monumento Natural, lembra ali o costume.
    vi:
      title: Lễ nuôi tằm trong cung
      summary: Nghi lễ xưa trong đó vương hậu tự tay chăn tằm để khuyến khích nghề tơ lụa vẫn được cử hành ở hậu uyển Changdeokgung dưới thời thuộc địa. Một cây dâu lớn, nay là Di tích Thiên nhiên, còn đứng trong vườn nhắc lại tục ấy.
    th:
      title: พิธีเลี้ยงไหมในวัง
      summary: พิธีโบราณที่พระมเหสีเลี้ยงไหมด้วยพระองค์เองเพื่อส่งเสริมการทอผ้าไหม ยังจัดขึ้นในอุทยานหลังชางด็อกกุงแม้ในยุคอาณานิคม ต้นหม่อนใหญ่ซึ่งเป็นอนุสรณ์ทางธรรมชาติยังยืนต้นเตือนให้นึกถึงธรรมเนียมนี้
    id:
      title: Upacara ulat sutra di istana
      summary: Upacara kuno ketika ratu memelihara ulat sutra untuk menggalakkan pembuatan sutra digelar di taman belakang Changdeokgung, meski di masa penjajahan. Sebatang pohon murbei besar, kini Monumen Alam, menjadi pengingat adat itu.
