- id: 1249-death-of-choe-u
  year: 1249
  calendar: gregorian
  lunarDate: { year: 1249, month: 11, day: 5 }
  placeIds: [tour-127184]
  source:
    dataset: kowiki-article
    reference: 최우
  texts:
    ko:
      title: 무신 집권자 최우가 죽다
      summary: 서른 해 동안 왕을 대신해 고려를 다스리고 팔만대장경 판각을 후원한 최우가 강화도에서 숨졌습니다. 고려궁지는 그가 몽골에 맞서려고 밀어붙인 천도의 자취입니다.
    en:
      title: The military ruler Choe U dies
      summary: Choe U, who ruled Goryeo from behind the throne for thirty years and sponsored the carving of the Tripitaka, died on Ganghwa. The palace site there is the legacy of his decision to move the capital and defy the Mongols.
    ja:
      title: 武臣政権の崔瑀が死去
      summary: 三十年にわたり高麗の実権を握り、大蔵経の彫造を後援した崔瑀が江華島で亡くなりました。高麗宮址は、モンゴルに対抗して彼が強行した遷都の跡です。
    zh-Hans:
      title: 武臣崔瑀去世
      summary: 掌握高丽实权三十年、资助雕刻大藏经的崔瑀死于江华岛。高丽宫址正是他为对抗蒙古而强行迁都留下的遗迹。
    es:
      title: Muere el caudillo Choe U
      summary: Choe U, dueño del poder en la sombra en Goryeo durante treinta años y mecenas de la talla del Tripitaka, murió en Ganghwa. El sitio del palacio recuerda su decisión de mudar la capital para resistir a los mongoles.
    pt:
      title: Morre o governante militar Choe U
      summary: Choe U, senhor do poder nos bastidores em Goryeo por trinta anos e patrono do entalhe do Tripitaka, morreu em Ganghwa. O sítio do palácio lembra sua decisão de mudar a capital para resistir aos mongóis.
    vi:
      title: Quyền thần Choe U qua đời
      summary: Choe U, người nắm thực quyền Goryeo ba mươi năm và bảo trợ khắc Đại tạng kinh, mất ở Ganghwa. Di tích cung điện là dấu vết cuộc dời đô ông quyết định để chống Mông Cổ.
    th:
      title: ขุนศึกชเวอูถึงแก่กรรม
      summary: ชเวอู ผู้กุมอำนาจโครยอสามสิบปีและอุปถัมภ์การแกะพระไตรปิฎก ถึงแก่กรรมที่คังฮวา ที่ตั้งพระราชวังคือร่องรอยการย้ายเมืองหลวงที่เขาผลักดันเพื่อต้านมองโกล
    id:
      title: Penguasa militer Choe U wafat
      summary: Choe U, penguasa sejati Goryeo selama tiga puluh tahun dan penyokong pemahatan Tripitaka, wafat di Ganghwa. Situs istana di sana adalah jejak keputusannya memindahkan ibu kota demi melawan Mongol.
