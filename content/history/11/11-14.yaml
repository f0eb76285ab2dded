- id: 1917-birth-of-park-chung-hee
  year: 1917
  calendar: gregorian
  placeIds: [tour-126521]
  source:
    dataset: kowiki-article
    reference: 박정희
  texts:
    ko:
      title: 박정희가 태어나다
      summary: '1961년 군사 정변으로 집권해 고속 성장을 이끄는 한편 반대 세력을 억압한 박정희가 구미에서 태어났습니다. 지금도 평가가 엇갈리는 그는 국립서울현충원에 부인과 나란히 묻혀 있습니다.'
    en:
      title: Park Chung-hee is born
      summary: Park Chung-hee, who seized power in a 1961 coup, drove rapid industrialisation and suppressed his opponents, was born in Gumi. Koreans remain divided over his legacy, and he lies beside his wife in Seoul National Cemetery.
    ja:
      title: 朴正熙の誕生
      summary: '1961年のクーデターで政権を握り、高度成長を進める一方で反対派を抑圧した朴正熙が亀尾で生まれました。今も評価は分かれており、国立ソウル顕忠院に夫人と並んで眠っています。'
    zh-Hans:
      title: 朴正熙诞生
      summary: '1961年政变上台、推动高速工业化又压制反对者的朴正熙生于龟尾。人们对他至今褒贬不一，他与夫人并葬于国立首尔显忠院。'
    es:
      title: Nace Park Chung-hee
      summary: Nació en Gumi Park Chung-hee, que tomó el poder en el golpe de 1961, impulsó una rápida industrialización y reprimió a la oposición. Su legado aún divide a los coreanos, y yace junto a su esposa en el Cementerio Nacional de Seúl.
    pt:
      title: Nasce Park Chung-hee
      summary: Nasceu em Gumi Park Chung-hee, que tomou o poder no golpe de 1961, impulsionou uma rápida industrialização e reprimiu a oposição. Seu legado ainda divide os coreanos, e ele jaz com a esposa no Cemitério Nacional de Seul.
    vi:
      title: Park Chung-hee chào đời
      summary: Park Chung-hee, người đảo chính năm 1961, thúc đẩy công nghiệp hóa nhanh chóng và trấn áp đối lập, sinh tại Gumi. Di sản của ông vẫn gây tranh luận, và ông nằm cạnh phu nhân ở Nghĩa trang Quốc gia Seoul.
    th:
      title: พักจองฮีถือกำเนิด
      summary: พักจองฮี ผู้ยึดอำนาจใน ค.ศ. 1961 เร่งพัฒนาอุตสาหกรรม และปราบฝ่ายค้าน เกิดที่คูมี ผู้คนยังเห็นต่างเรื่องเขา และร่างของเขาฝังเคียงภรรยาที่สุสานแห่งชาติโซล
    id:
      title: Park Chung-hee lahir
      summary: Park Chung-hee, yang berkuasa lewat kudeta 1961, memacu industrialisasi, dan menindas oposisi, lahir di Gumi. Warisannya masih diperdebatkan, dan ia terbaring di samping istrinya di Pemakaman Nasional Seoul.
