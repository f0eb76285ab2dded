- id: 1681-queen-ingyeong-buried
  year: 1681
  calendar: gregorian
  lunarDate: { year: 1681, month: 2, day: 22 }
  placeIds: [tour-125552]
  source:
    dataset: annals
    reference: wsa_10702022_001
  texts:
    ko:
      title: 인경왕후, 익릉에 묻히다
      summary: 천연두에 걸려 열아홉 살에 세상을 떠난 숙종의 첫 왕비 인경왕후가 익릉에 묻혔습니다. 서오릉 숲속에 홀로 자리한 이 능은 비탈을 따라 층층이 오르는 돌길이 특징입니다.
    en:
      title: A young queen is buried
      summary: Queen Ingyeong, the first wife of King Sukjong, was buried at Ikneung after dying of smallpox at nineteen. She lies alone in the woods of the Seooreung Royal Tombs, at the top of a ceremonial path that climbs in steps.
    ja:
      title: 仁敬王后を翼陵に埋葬
      summary: 天然痘のため19歳で亡くなった粛宗の最初の妃、仁敬王后が翼陵に葬られました。西五陵の森にひとり眠るこの陵は、斜面を段々に上る石の参道が特徴です。
    zh-Hans:
      title: 仁敬王后葬于翼陵
      summary: 肃宗的第一位王妃仁敬王后十九岁时死于天花，安葬在翼陵。她独自长眠于西五陵的林中，陵前的石道顺着山坡层层而上。
    es:
      title: Entierro de una joven reina
      summary: La reina Ingyeong, primera esposa del rey Sukjong, fue sepultada en Ikneung tras morir de viruela a los diecinueve años. Yace sola en el bosque de las Tumbas Reales de Seooreung, al final de un camino ceremonial escalonado.
    pt:
      title: Sepultamento de uma jovem rainha
      summary: A rainha Ingyeong, primeira esposa do rei Sukjong, foi sepultada em Ikneung após morrer de varíola aos dezenove anos. Ela repousa sozinha no bosque das Tumbas Reais de Seooreung, no alto de um caminho cerimonial em degraus.
    vi:
      title: An táng một vương hậu trẻ
      summary: Vương hậu Ingyeong, người vợ đầu của vua Sukjong, được an táng ở Ikneung sau khi mất vì đậu mùa ở tuổi mười chín. Bà nằm một mình giữa rừng khu lăng Seooreung, cuối con đường tế lễ lát đá lên từng bậc.
    th:
      title: พิธีฝังพระศพราชินีวัยเยาว์
      summary: พระมเหสีอินกยอง พระชายาองค์แรกของพระเจ้าซุกจง ได้รับการฝังพระศพที่อิงนึงหลังสิ้นพระชนม์ด้วยไข้ทรพิษเมื่อสิบเก้าพรรษา พระนางบรรทมเพียงลำพังในป่าของสุสานหลวงซอโอรึง ปลายทางเดินพิธีที่ไต่ขึ้นเป็นขั้น
    id:
      title: Seorang ratu muda dimakamkan
      summary: Ratu Ingyeong, istri pertama Raja Sukjong, dimakamkan di Ikneung setelah wafat karena cacar pada usia sembilan belas. Ia terbaring sendiri di hutan Makam Kerajaan Seooreung, di ujung jalan upacara yang berundak.
