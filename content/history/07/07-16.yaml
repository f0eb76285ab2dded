- id: 2005-death-of-yi-gu
  year: 2005
  calendar: gregorian
  placeIds: [tour-125548]
  source:
    dataset: kowiki-article
    reference: 이구 (1931년)
  texts:
    ko:
      title: 마지막 황태자의 아들 이구 별세
      summary: 대한제국 마지막 황태자의 아들이자 미국에서 공부한 건축가 이구가 도쿄에서 세상을 떠났습니다. 그는 할아버지 고종과 부모가 잠든 남양주 홍릉과 유릉 곁에 묻혔습니다.
    en:
      title: Yi Gu, son of the last crown prince, dies
      summary: Yi Gu, an American-trained architect and son of the Korean Empire's last crown prince, died in Tokyo. He was buried near his parents and his grandfather, Emperor Gojong, at the royal tombs in Namyangju.
    ja:
      title: 最後の皇太子の子、李玖が死去
      summary: 大韓帝国最後の皇太子の子で、米国で学んだ建築家の李玖が東京で亡くなりました。祖父の高宗や両親が眠る、南揚州の洪陵と裕陵のそばに葬られています。
    zh-Hans:
      title: 末代皇太子之子李玖去世
      summary: 大韩帝国末代皇太子之子、留学美国的建筑师李玖在东京去世。他被安葬在南杨州洪陵与裕陵旁，靠近祖父高宗和父母。
    es:
      title: Muere Yi Gu, hijo del último príncipe heredero
      summary: Yi Gu, arquitecto formado en Estados Unidos e hijo del último heredero del Imperio coreano, murió en Tokio. Fue enterrado cerca de sus padres y de su abuelo, el emperador Gojong, en las tumbas reales de Namyangju.
    pt:
      title: Morre Yi Gu, filho do último príncipe herdeiro
      summary: Yi Gu, arquiteto formado nos Estados Unidos e filho do último herdeiro do Império Coreano, morreu em Tóquio. Foi sepultado perto dos pais e do avô, o imperador Gojong, nos túmulos reais de Namyangju.
    vi:
      title: Yi Gu, con hoàng thái tử cuối cùng, qua đời
      summary: Yi Gu, kiến trúc sư học ở Mỹ và là con hoàng thái tử cuối cùng của Đế quốc Đại Hàn, mất tại Tokyo. Ông được chôn gần cha mẹ và ông nội là Hoàng đế Gojong ở khu lăng Namyangju.
    th:
      title: อีกู โอรสรัชทายาทองค์สุดท้าย สิ้นชีพ
      summary: อีกู สถาปนิกที่เรียนจบจากสหรัฐและโอรสของรัชทายาทองค์สุดท้ายแห่งจักรวรรดิเกาหลี สิ้นชีพที่โตเกียว ร่างของเขาฝังใกล้บิดามารดาและจักรพรรดิโคจงผู้เป็นปู่ ณ สุสานหลวงในนัมยังจู
    id:
      title: Yi Gu, anak putra mahkota terakhir, wafat
      summary: Yi Gu, arsitek didikan Amerika dan anak putra mahkota terakhir Kekaisaran Korea, wafat di Tokyo. Ia dimakamkan dekat orang tua dan kakeknya, Kaisar Gojong, di makam kerajaan Namyangju.
