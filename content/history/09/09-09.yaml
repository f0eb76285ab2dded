- id: 936-death-of-gyeon-hwon
  year: 936
  calendar: lunar
  placeIds: [tour-1627027]
  source:
    dataset: kowiki-article
    reference: 견훤
  texts:
    ko:
      title: 견훤, 세상을 떠나다
      summary: 아들에게 쫓겨난 뒤 고려 편에 서서 자신이 세운 후백제를 무너뜨린 견훤이 황산의 절에서 숨을 거두었습니다. 논산에 전하는 그의 무덤은 옛 도읍 전주를 바라보고 있습니다.
    en:
      title: Gyeon Hwon dies as his kingdom falls
      summary: Gyeon Hwon died at a temple just after helping Goryeo destroy Later Baekje, the state he had founded and lost to his son. The tomb attributed to him in Nonsan faces Jeonju, his old capital.
    ja:
      title: 甄萱が死去
      summary: 息子に国を奪われ、高麗とともに自ら建てた後百済を滅ぼした甄萱が、寺で亡くなりました。論山に伝わる墓は、かつての都の全州を向いています。
    zh-Hans:
      title: 甄萱去世
      summary: 被儿子夺位后，甄萱协助高丽灭掉自己建立的后百济，随即在寺中去世。论山相传为其墓的坟丘朝向故都全州。
    es:
      title: Muere Gyeon Hwon
      summary: Gyeon Hwon murió en un templo tras ayudar a Goryeo a destruir Baekje Posterior, el reino que fundó y le arrebató su hijo. La tumba que se le atribuye en Nonsan mira a Jeonju, su antigua capital.
    pt:
      title: Morre Gyeon Hwon
      summary: Gyeon Hwon morreu num templo após ajudar Goryeo a destruir Baekje Posterior, o reino que fundara e perdera para o filho. O túmulo atribuído a ele em Nonsan volta-se para Jeonju, sua antiga capital.
    vi:
      title: Gyeon Hwon qua đời
      summary: Gyeon Hwon mất trong một ngôi chùa sau khi giúp Goryeo diệt Hậu Baekje, nước ông lập rồi bị con cướp ngôi. Ngôi mộ được cho là của ông ở Nonsan hướng về cố đô Jeonju.
    th:
      title: คยอนฮวอนสวรรคต
      summary: คยอนฮวอนสวรรคตในวัดหลังช่วยโครยอทำลายแพ็กเจยุคหลัง อาณาจักรที่ทรงตั้งขึ้นและถูกโอรสชิงไป สุสานที่เชื่อว่าเป็นของพระองค์ในนนซันหันสู่ชอนจู เมืองหลวงเก่า
    id:
      title: Gyeon Hwon wafat
      summary: Gyeon Hwon wafat di sebuah kuil setelah membantu Goryeo menghancurkan Baekje Akhir, kerajaan yang ia dirikan lalu direbut putranya. Makam yang diyakini miliknya di Nonsan menghadap Jeonju, bekas ibu kotanya.
