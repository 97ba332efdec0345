export default {
  sim: {
    source: ['Source: {{source}}. Date: {{date}}', 'المصدر: {{source}}. التاريخ: {{date}}'],
    calls: {
      needed: ['I need call minutes', 'أحتاج إلى دقائق اتصال'],
      local_minutes: ['Minutes within Qatar', 'دقائق داخل قطر'],
      international_minutes: ['Minutes abroad', 'دقائق إلى الخارج'],
      hint: [
        'For the whole trip. Ask the operator which countries its minutes reach.',
        'للرحلة كلها. اسأل المشغّل عن الدول التي تشملها دقائقه.',
      ],
    },
    group: {
      people: ['People', 'الأشخاص'],
      yoursAlone: ['Yours alone', 'لك وحدك'],
      you: ['You', 'أنت'],
      person: ['Person {{number}}', 'الشخص {{number}}'],
      everyone: ['Everyone', 'الجميع'],
      calls: ['{{name}} needs those minutes too', '{{name}} يحتاج إلى الدقائق نفسها'],
      owns: ['{{name}} has a SIM from {{operator}}', '{{name}} لديه شريحة من {{operator}}'],
      each: ['A SIM each', 'شريحة لكل شخص'],
      hotspot: ['One SIM, shared by hotspot', 'شريحة واحدة بنقطة اتصال'],
      about: {
        each: ['Everyone stays online when you split up.', 'يبقى الجميع متصلين إذا تفرّقتم.'],
        hotspot: [
          'One phone carries all the data and calls, and the others are online only near it. Ask the operator whether the pack allows a hotspot.',
          'هاتف واحد يحمل كل البيانات والمكالمات، ولا يتصل الآخرون إلا بقربه. اسأل المشغّل إن كانت الباقة تسمح بنقطة الاتصال.',
        ],
      },
    },
    advice: {
      bestFound: ['Cheapest found', 'أرخص ما وُجد'],
      wins: {
        only: ['No other listed SIM covers this trip.', 'لا تغطي هذه الرحلة أي شريحة أخرى مدرجة.'],
        tie: [
          'It costs the same as the {{other}}, so take the nearer shop.',
          'سعرها كسعر {{other}}، فاختر المتجر الأقرب.',
        ],
        fee: [
          'It is {{price}} less than the {{other}}, because of what that SIM itself costs.',
          'أرخص من {{other}} بـ {{price}}، بسبب ثمن تلك الشريحة نفسها.',
        ],
        packs: [
          'It is {{price}} less than the {{other}}, whose packs cost more for this trip.',
          'أرخص من {{other}} بـ {{price}}، لأن باقات تلك أغلى لهذه الرحلة.',
        ],
      },
      nextUp: [
        'Next one up: another {{price}} buys {{data}} and {{days}} in all ({{what}}).',
        'الخيار التالي: بزيادة {{price}} تحصل على {{data}} و{{days}} إجمالًا ({{what}}).',
      ],
    },
    shops: {
      here: ['Nearest to you', 'الأقرب إليك'],
      stay: ['Nearest to your stay', 'الأقرب إلى إقامتك'],
      airport: ['Nearest to the airport', 'الأقرب إلى المطار'],
    },
    own: {
      title: ['Or use roaming?', 'أم تستخدم التجوال؟'],
      hint: [
        'Type a price for one person, in any currency. Check that it has enough data.',
        'أدخل السعر لشخص واحد بأي عملة، وتأكد من كفاية بياناته.',
      ],
      kinds: {
        roaming: ['Compare my roaming', 'قارن بتجوالي'],
        travel: ['Compare a travel eSIM', 'قارن بشريحة سفر إلكترونية'],
      },
      prices: { roaming: ['Roaming price', 'سعر التجوال'], travel: ['Travel eSIM price', 'سعر شريحة السفر'] },
      per: ['That price is for', 'هذا السعر عن'],
      pers: { day: ['Each day', 'كل يوم'], trip: ['The whole trip', 'الرحلة كلها'] },
      total: ['{{price}} in all', '{{price}} إجمالًا'],
      less: ['{{price}} less than the advice above.', 'أرخص من الاقتراح أعلاه بـ {{price}}.'],
      same: ['The same as the advice above.', 'مثل سعر الاقتراح أعلاه.'],
      more: ['{{price}} more than the advice above.', 'أغلى من الاقتراح أعلاه بـ {{price}}.'],
    },
    pack: {
      title: ['Record a pack', 'سجّل باقة'],
      hint: ['A free one, or one that is not listed', 'مجانية أو غير مدرجة'],
      free: ['I got this free', 'حصلت عليها مجانًا'],
      freeHint: ['Count its days, with no expense', 'احسب أيامها دون تسجيل مصروف'],
      operator: ['Operator', 'المشغّل'],
      data: ['Its data in GB', 'بياناتها بالغيغابايت'],
      dataHint: ['Leave it empty if unlimited.', 'اتركه فارغًا إن كانت بلا حدود.'],
      days: ['Days that it lasts', 'عدد أيامها'],
      starts: ['First day', 'اليوم الأول'],
      onDevice: [
        'It is kept on this device, and adds nothing to your spending.',
        'تُحفظ على هذا الجهاز، ولا تُضاف إلى مصروفاتك.',
      ],
      deleteTitle: ['Delete this pack?', 'حذف هذه الباقة؟'],
    },
    left: {
      label: ['Data left, in GB', 'البيانات المتبقية بالغيغابايت'],
      hint: ["Your operator's app shows it.", 'تجدها في تطبيق المشغّل.'],
      asOf: ['As you entered it on {{day}}.', 'كما أدخلتها يوم {{day}}.'],
      lasts: ['It lasts to the end of {{day}}', 'تكفيك حتى نهاية {{day}}'],
      data: ['The data runs out on {{day}}', 'تنفد البيانات يوم {{day}}'],
      days: [
        'The pack ends before your stay: you need more from {{day}}',
        'تنتهي الباقة قبل إقامتك: تحتاج إلى غيرها من {{day}}',
      ],
      measured: ['So far you have used {{data}} a day.', 'استهلكت حتى الآن {{data}} يوميًا.'],
      assumed: ['This assumes {{data}} a day.', 'بافتراض {{data}} يوميًا.'],
      topUp: ['Cheapest top-up: {{price}}', 'أرخص شحن: {{price}}'],
      noTopUp: [
        'No top-up is listed for this SIM, so ask its operator.',
        'لا توجد باقة شحن مدرجة لهذه الشريحة، فاسأل مشغّلها.',
      ],
    },
  },
};
